import { useEffect, useState } from 'react';

import { useApp } from '../../../contexts';

/**
 * Opens the note that was scrolled last at the same place, unless it `isAimed` at a heading or a passage.
 * Gives the function that records a new place.
 */
export const useBookmark = ({ host, isAimed, noteId }) => {
  const { memory } = useApp();
  const [resumedId] = useState(!isAimed && noteId);

  useEffect(() => {
    memory.read('bookmark').then((mark) => mark?.noteId === resumedId && host.run('resume', mark.offset));
  }, [host, memory, resumedId]);

  return ({ offset }) => memory.write('bookmark', { noteId, offset });
};
