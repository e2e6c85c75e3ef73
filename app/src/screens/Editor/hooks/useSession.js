import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useSessionState } from './useSessionState';
import { useApp, useDialogs, useToast } from '../../../contexts';
import { messageOf, WORDS } from '../../../modules';
import { DeviceService } from '../../../services';
import { createSession } from '../modules/session';

/**
 * Keeps a note open for as long as its screen is, and saves at once whenever the user turns away from it.
 * `surface` is the ref to give the web view, and `onEvent` gets what that reports.
 */
export const useSession = ({ note, onEvent, vaultId }) => {
  const navigation = useNavigation();
  const { replica } = useApp();
  const { confirm } = useDialogs();
  const { toast } = useToast();
  const surface = useRef();
  const listener = useRef();
  listener.current = onEvent;

  const [session] = useState(() =>
    createSession({
      // A message is lost while there is no web view. The next one asks for the whole note.
      deliver: (message) => surface.current?.deliver(message),
      note,
      onEvent: (event) => listener.current(event),
      replica,
      vaultId,
    }),
  );
  const hasFailed = useSessionState(session, ({ error }) => Boolean(error));

  useEffect(() => {
    const stops = [session.start(), DeviceService.onLeave(session.save), navigation.addListener('blur', session.save)];

    // The screen is gone by the time this fails, so the toast holds on to the text.
    const saveAfterLeaving = () =>
      session.finish().catch((error) => {
        toast(`${WORDS.editor.status.failed}. ${messageOf(error)}`, { label: WORDS.retry, onPress: saveAfterLeaving });
      });

    return () => {
      stops.forEach((stop) => stop());
      saveAfterLeaving();
    };
  }, [navigation, session, toast]);

  usePreventRemove(hasFailed, async ({ data }) => {
    const mayLeave = await session.flush().then(
      () => true,
      () => confirm({ ...WORDS.editor.leave, danger: true }),
    );
    if (mayLeave) navigation.dispatch(data.action);
  });

  return { session, surface };
};
