import { ancestorsOf, foldName } from 'markdown-vault/core/paths.js';
import { useCallback, useEffect, useState } from 'react';

import { useApp } from '../../../contexts';

const NONE = new Set();

/** Which folders of a vault are unfolded, remembered between launches. */
export const useOpenFolders = (vaultId) => {
  const { memory } = useApp();
  const [open, setOpen] = useState(NONE);
  const key = `${vaultId}/folders`;

  useEffect(() => {
    memory.read(key).then((paths) => paths && setOpen((now) => (now === NONE ? new Set(paths) : now)));
  }, [key, memory]);

  useEffect(() => {
    if (open !== NONE) memory.write(key, [...open]);
  }, [key, memory, open]);

  const toggle = useCallback((path) => {
    setOpen((last) => {
      const next = new Set(last);

      return next.delete(foldName(path)) ? next : next.add(foldName(path));
    });
  }, []);

  const reveal = useCallback((path) => setOpen((last) => new Set([...last, ...ancestorsOf(foldName(path))])), []);

  return { open, reveal, toggle };
};
