import { Screen } from '../../components';

export const SharedLink = () => <Screen title="SharedLink" />;
