import { VAULT_NAME_INPUT } from './modules/vaultNameInput';
import { WORDS } from '../../modules';

export const createVault = async ({ dialogs, navigation, replica }) => {
  const vault = await dialogs.prompt({
    action: WORDS.create,
    input: VAULT_NAME_INPUT,
    label: WORDS.vaults.name,
    onSubmit: (name) => replica.createVault(name),
    title: WORDS.vaults.create,
  });
  if (vault) navigation.navigate('Vault', { vaultId: vault.id });
};
