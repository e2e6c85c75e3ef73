import { Sheet } from '../../components';

export const Upgrade = () => <Sheet title="Upgrade" />;
