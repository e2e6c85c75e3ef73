import { useNavigation } from '@react-navigation/native';
import { nameOf } from 'markdown-vault/core';
import { SHARED } from 'markdown-vault/sdk';

import { useApp, useNoteActions, useToast } from '../../../contexts';
import { WORDS } from '../../../modules';
import { DeviceService } from '../../../services';
import { newNotePath } from '../modules/newNotePath';

/** What a tap on a link in the note `entry` does. Notes open in the mode that this one is in. */
export const useLinkOpener = ({ entry, onJump, preview, vaultId }) => {
  const navigation = useNavigation();
  const { replica } = useApp();
  const { toast, toastError } = useToast();
  const actions = useNoteActions(vaultId);
  const vault = replica.vault(vaultId);

  const openNote = (noteId, place) => actions.openNote(noteId, { ...(preview && { preview }), ...place });

  const follow = async ({ anchor, target }) => {
    if (target && vaultId === SHARED) return toast(WORDS.editor.linkOutsideShare);
    await vault.load();
    const found = target ? vault.catalog.resolve(target, entry.path) : entry;

    if (found?.id === entry.id) return anchor && onJump(anchor);
    if (found?.kind === 'file') {
      const save = { label: WORDS.notes.saveFile, onPress: () => actions.saveFile(found) };
      return toast(WORDS.editor.isFile(nameOf(found.path)), save);
    }
    if (found) return openNote(found.id, anchor && { anchor });

    const path = newNotePath(target, entry.path);
    if (!path) return toast(WORDS.editor.missingFile(nameOf(target)));
    return actions.createNote({ path });
  };

  return {
    openNote,
    openLink: (link) => follow(link).catch(toastError),

    openAddress: ({ url }) => DeviceService.openAddress(url).catch(toastError),

    openTag: ({ tag }) => {
      if (vaultId !== SHARED) navigation.push('Vault', { params: { tag }, screen: 'Notes', vaultId });
    },
  };
};
