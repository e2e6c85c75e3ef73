import { Screen } from '../../components';

export const Account = () => <Screen title="Account" />;
