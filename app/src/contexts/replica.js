import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useApp } from './app';

const ignoreChanges = () => () => {};

const views = new WeakMap();

const viewOf = (vault) => {
  const { catalog, loaded, revision } = vault;
  const last = views.get(vault);
  if (last?.revision !== revision || last.loaded !== loaded) views.set(vault, { catalog, loaded, revision, vault });

  return views.get(vault);
};

/** One of the replica's properties, such as `(replica) => replica.status`, drawn again whenever it changes. */
export const useReplica = (select) => {
  const { replica } = useApp();

  return useSyncExternalStore(replica.subscribe, () => select(replica));
};

/** A vault's row in the list of vaults: name, counts and sync state. Undefined when the account has no such vault. */
export const useVaultSummary = (vaultId) => useReplica(({ vaults }) => vaults.find(({ id }) => id === vaultId));

/**
 * A vault's notes and folders. The result is replaced when they change, so it can key a memo.
 * A screen that is covered stops following, so that saving a note does not redraw the lists beneath the editor.
 * @returns {{ catalog: object, loaded: boolean, vault: object }}
 */
export const useVault = (vaultId) => {
  const { replica } = useApp();
  const focused = useIsFocused();
  const vault = replica.vault(vaultId);

  return useSyncExternalStore(focused ? replica.subscribe : ignoreChanges, () => viewOf(vault));
};
