import { useEffect, useEffectEvent, useState } from 'react';

import { DeviceService, FileService, rescue, ServerService } from '../services';

const LAST_SAVES_MS = 500;

// One replica at a time writes to this device's storage.
let lastClosed;

const erase = async (replica) => {
  await replica.wipe();
  rescue.clear(replica);
  FileService.clearExports();
};

/** Removes from this device the notes of a session that the server has ended. */
export const eraseSignedOut = async (session) => {
  await lastClosed;
  await erase((await ServerService.open(session)).replica);
};

/** The account as the server has it, once it knows this device's time zone: the chat quota renews at local midnight. */
const fetchUser = async (client) => {
  const user = await client.getAccount();
  const timeZone = DeviceService.timeZone();

  return user.timeZone === timeZone ? user : client.updateAccount({ timeZone }).catch(() => user);
};

/** Syncs now, on return to the app and when the network changes. Returns the function that stops it. */
const keepInSync = ({ client, replica }, onUser) => {
  // The plan can change on another device. When there is no answer, the stored user stands.
  const refreshUser = () => fetchUser(client).then(onUser, () => {});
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
export const useAccount = (session, { changeSettings, endSession, updateSession }) => {
  const [opened, setOpened] = useState({});
  const [attempt, setAttempt] = useState(0);
  const signIn = session?.refreshToken;

  const open = useEffectEvent(async () => {
    let deleting = Promise.resolve();
    // Deleting the account revokes the session too, and that news may come first.
    const handleEnd = () => void deleting.catch(() => {}).then(() => endSession(session, { expired: true }));
    await lastClosed;
    const account = await ServerService.open(session, (next) => (next ? updateSession(session, next) : handleEnd()));

    const leave = async () => {
      await erase(account.replica);
      endSession(session);
      // Another tab may have taken this for an expiry.
      changeSettings({ expiredEmail: undefined });
    };

    const signOut = async () => {
      await leave();
      // Offline, the server cannot be told; the tokens are gone from this device either way.
      account.client.signOut().catch(() => {});
    };

    const deleteAccount = (password) => (deleting = account.client.deleteAccount({ password }).then(leave));

    return {
      account: { ...account, deleteAccount, signOut },
      stop: keepInSync(account, (user) => updateSession(session, { user })),
    };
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
