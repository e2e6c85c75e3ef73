import { ancestorsOf, foldName } from 'markdown-vault/core/paths.js';
import { useCallback, useMemo } from 'react';

import { useRemembered } from '../../../contexts';

const toggled = (keys, key) => (keys.includes(key) ? keys.filter((other) => other !== key) : [...keys, key]);

/** Which folders of a vault are unfolded, remembered between launches. */
export const useOpenFolders = (vaultId) => {
  const [keys, setKeys] = useRemembered(`${vaultId}/folders`, []);

  const open = useMemo(() => new Set(keys), [keys]);
  const toggle = useCallback((path) => setKeys((last) => toggled(last, foldName(path))), [setKeys]);
  const reveal = useCallback(
    (path) => setKeys((last) => [...new Set([...last, ...ancestorsOf(foldName(path))])]),
    [setKeys],
  );

  return { open, reveal, toggle };
};
