import { useEffect, useEffectEvent, useState } from 'react';

import { DeviceService, FileService, ServerService } from '../services';

const LAST_SAVES_MS = 500;

// One replica at a time writes to this device's storage.
let lastClosed;

/** Syncs now, on return to the app and when the network changes. Returns the function that stops it. */
const keepInSync = ({ client, replica }, onUser) => {
  // The plan can change on another device. When there is no answer, the stored user stands.
  const refreshUser = () => client.getAccount().then(onUser, () => {});
  const catchUp = () => {
    replica.sync();
    refreshUser();
  };
  const stops = [
    DeviceService.onReturn(catchUp),
    DeviceService.onLeave(() => replica.sync()),
    DeviceService.onNetwork(catchUp),
  ];

  replica.start();
  refreshUser();

  return async () => {
    stops.forEach((stop) => stop());
    // When a session is revoked mid-sentence, the editor saves as it is taken down. That must still be stored.
    await new Promise((resolve) => setTimeout(resolve, LAST_SAVES_MS));
    await replica.close();
  };
};

/** Opens the client and replica of a session, and keeps them syncing for as long as that session lasts. */
export const useAccount = (session, { endSession, updateSession }) => {
  const [opened, setOpened] = useState({});
  const [attempt, setAttempt] = useState(0);
  const signIn = session?.refreshToken;

  const open = useEffectEvent(async () => {
    const handleSession = (next) => (next ? updateSession(session, next) : endSession(session, { expired: true }));
    await lastClosed;
    const account = await ServerService.open(session, handleSession);

    const signOut = async () => {
      await account.replica.wipe();
      endSession(session);
      FileService.clearExports();
      // Offline, the server cannot be told; the tokens are gone from this device either way.
      account.client.signOut().catch(() => {});
    };

    return { account: { ...account, signOut }, stop: keepInSync(account, (user) => updateSession(session, { user })) };
  });

  useEffect(() => {
    if (!signIn) return undefined;
    let current = true;
    const opening = open().catch((error) => ({ error }));
    opening.then((result) => current && setOpened({ ...result, signIn }));

    return () => {
      current = false;
      lastClosed = opening.then(({ stop }) => stop?.()).catch(() => {});
    };
  }, [attempt, signIn]);

  const { account, error } = opened.signIn === signIn ? opened : {};

  return { account, error, retry: () => setAttempt(attempt + 1) };
};
