import { Screen } from '../../components';

export const Integrations = () => <Screen title="Integrations" />;
