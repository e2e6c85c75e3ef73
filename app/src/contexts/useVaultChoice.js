import { useApp } from './app';
import { useDialogs } from './dialogs';
import { useToast } from './notices';
import { useNoteActions } from './useNoteActions';
import { GLYPHS, WORDS } from '../modules';

/** `choose(vaults, onChoose)` asks which vault, and hands it over unless the sheet is dismissed. */
export const useVaultChoice = () => {
  const { menu } = useDialogs();

  return (vaults, onChoose) =>
    menu({
      options: vaults.map((vault) => ({
        caption: WORDS.vaults.noteCount(vault.noteCount),
        icon: GLYPHS.vault,
        label: vault.name,
        onPress: () => onChoose(vault),
      })),
      title: WORDS.settings.whichVault,
    });
};

/** Gives the function that exports a vault, and asks which when there are several. */
export const useExportChoice = () => {
  const { replica } = useApp();
  const { exportVault } = useNoteActions();
  const { toast } = useToast();
  const choose = useVaultChoice();

  return () => {
    const { vaults } = replica;
    if (vaults.length === 0) return toast(WORDS.settings.noVault);

    return vaults.length === 1 ? exportVault(vaults[0].id) : choose(vaults, ({ id }) => exportVault(id));
  };
};
