import { useState } from 'react';

import { LoadingState } from '../../../components';
import { useLater } from '../../../contexts';
import { WORDS } from '../../../modules';

const SLOW_MS = 250;

/** Most answers come too soon for a spinner to be more than a flicker. */
export const Searching = () => {
  const [isSlow, setSlow] = useState(false);
  useLater(!isSlow, SLOW_MS, () => setSlow(true));

  return isSlow && <LoadingState caption={WORDS.search.searching} />;
};
