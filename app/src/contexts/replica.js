import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useApp } from './app';
import { hasSheetOpen } from '../modules';

const views = new WeakMap();

const viewOf = (vault) => {
  const { loaded, revision } = vault;
  const last = views.get(vault);
  if (last?.revision !== revision || last.loaded !== loaded)
    views.set(vault, { catalog: vault.catalog, loaded, revision, vault });

  return views.get(vault);
};

/**
 * One of the replica's properties, such as `(replica) => replica.status`, drawn again whenever it changes.
 * A covered screen catches up when it is uncovered, so that saving a note does not redraw the lists beneath the editor.
 */
export const useReplica = (select) => {
  const { replica } = useApp();
  const navigation = useNavigation();

  const subscribe = useCallback(
    (notify) => {
      const isInView = () => navigation.isFocused() || hasSheetOpen((navigation.getParent() ?? navigation).getState());
      const stops = [replica.subscribe(() => isInView() && notify()), navigation.addListener('focus', notify)];

      return () => stops.forEach((stop) => stop());
    },
    [navigation, replica],
  );

  return useSyncExternalStore(subscribe, () => select(replica));
};

/** A vault's row in the list of vaults: name, counts and sync state. Undefined when the account has no such vault. */
export const useVaultSummary = (vaultId) => useReplica(({ vaults }) => vaults.find(({ id }) => id === vaultId));

/**
 * A vault's notes and folders. The result is replaced when they change, so it can key a memo.
 * @returns {{ catalog: object, loaded: boolean, vault: object }}
 */
export const useVault = (vaultId) => useReplica((replica) => viewOf(replica.vault(vaultId)));
