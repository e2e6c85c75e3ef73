import { saveZip } from './modules/saveZip';
import { WORDS } from '../../modules';

/** Exports a vault from this device's copy, so that it works offline and holds the changes that have not been sent. */
export const exportVault = async (tools, vaultId = tools.vaultId) => {
  const { name, state } = tools.replica.vaults.find(({ id }) => id === vaultId);
  if (state === 'downloading') throw new Error(WORDS.exporting.stillDownloading);

  await saveZip(tools, name, tools.replica.vault(vaultId).contents());
};
