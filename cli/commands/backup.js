import { backUp, restore } from '../../server/hosting/backup.js';
import { readSettings } from '../../server/settings.js';
import { countOf } from '../output.js';

const contentsOf = ({ accounts, vaults, documents }) =>
  `${countOf(accounts, 'account')}, ${countOf(vaults, 'vault')} and ${countOf(documents, 'note')}`;

export const commands = {
  async backup(folder) {
    const result = await backUp(readSettings(), folder);
    return { result, lines: [`Backed up ${contentsOf(result)} to ${result.folder}`] };
  },

  async restore(folder, options) {
    const result = await restore(readSettings(), folder, options);
    const aside = result.setAside ? [`What was there is now in ${result.setAside}`] : [];
    return { result, lines: [`Restored ${contentsOf(result)} to ${result.folder}`, ...aside] };
  },
};
