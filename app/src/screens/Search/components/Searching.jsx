import { LoadingState } from '../../../components';
import { useSlow } from '../../../contexts';
import { WORDS } from '../../../modules';

export const Searching = () => useSlow() && <LoadingState caption={WORDS.search.searching} />;
