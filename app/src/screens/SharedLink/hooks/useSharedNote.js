import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useLoad, useVisit } from '../../../contexts';

// A change of theme mounts every screen anew, which must not cost the reader a view that cannot be had again.
let reading;

const heldFor = (link) => (reading?.link === link ? reading.note : undefined);

/**
 * The `terms` of a share link, and its `note` once `open(password)` has spent a view. A link with neither a password
 * nor a view limit opens by itself.
 */
export const useSharedNote = ({ server, token }) => {
  const navigation = useNavigation();
  const visit = useVisit(server);
  const link = `${server} ${token}`;
  const [note, setNote] = useState(heldFor(link));

  const open = useCallback(
    async (password) => {
      const client = visit();
      reading = { link, note: { ...(await client.openSharedLink({ password, token })), server: client.url } };
      setNote(reading.note);
    },
    [link, token, visit],
  );

  const load = useCallback(async () => {
    if (heldFor(link)) return undefined;
    const client = visit();
    const terms = await client.getSharedLink({ token });

    return terms.passwordRequired || terms.viewsLimited ? { ...terms, server: client.url } : open();
  }, [link, open, token, visit]);
  const { data: terms, error, reload } = useLoad(load);

  useEffect(() => navigation.addListener('beforeRemove', () => (reading = undefined)), [navigation]);

  return { error, note, open, reload, terms };
};
