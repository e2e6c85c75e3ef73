import { Sheet } from '../../components';

export const Share = () => <Sheet title="Share" />;
