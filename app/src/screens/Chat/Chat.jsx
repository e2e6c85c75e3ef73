import { Screen } from '../../components';

export const Chat = () => <Screen title="Chat" />;
