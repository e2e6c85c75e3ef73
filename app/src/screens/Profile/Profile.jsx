import { Screen } from '../../components';

export const Profile = () => <Screen title="Profile" />;
