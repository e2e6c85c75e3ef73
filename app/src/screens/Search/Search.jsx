import { Screen } from '../../components';

export const Search = () => <Screen title="Search" />;
