import { VAULT_NAME_INPUT } from './modules/vaultNameInput';
import { GLYPHS, WORDS } from '../../modules';

const renameVault = ({ dialogs, replica }, { id, name }) =>
  dialogs.prompt({
    action: WORDS.rename,
    initial: name,
    input: VAULT_NAME_INPUT,
    label: WORDS.vaults.name,
    onSubmit: (next) => replica.renameVault(id, next),
    title: WORDS.vaults.rename,
  });

const deleteVault = async ({ dialogs, navigation, replica, toast }, { id, name, noteCount }) => {
  const deleted = await dialogs.prompt({
    ...WORDS.vaults.deleteQuestion(name, noteCount),
    danger: true,
    input: { autoCapitalize: 'none' },
    mustEqual: name,
    onSubmit: () => replica.deleteVault(id),
  });
  if (!deleted) return;
  navigation.navigate('Vaults', undefined, { pop: true });
  toast(WORDS.vaults.deleted(name));
};

export const showVaultMenu = (tools, vaultId = tools.vaultId) => {
  const { actions, dialogs, navigation, replica } = tools;
  const summary = replica.vaults.find(({ id }) => id === vaultId);

  return dialogs.menu({
    options: [
      { icon: GLYPHS.import, label: WORDS.importing.title, onPress: () => navigation.navigate('Import', { vaultId }) },
      { icon: GLYPHS.export, label: WORDS.exporting.title, onPress: () => actions.exportVault(vaultId) },
      { icon: GLYPHS.restore, label: WORDS.trash.title, onPress: () => navigation.navigate('Trash', { vaultId }) },
      { icon: GLYPHS.rename, label: WORDS.vaults.rename, onPress: () => renameVault(tools, summary) },
      { danger: true, icon: GLYPHS.trash, label: WORDS.vaults.delete, onPress: () => deleteVault(tools, summary) },
    ],
    title: summary.name,
  });
};
