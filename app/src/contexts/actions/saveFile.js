import { toByteArray } from 'base64-js';
import { nameOf } from 'markdown-vault/core/paths.js';

import { FileService } from '../../services';

/** Hands an attachment to the share sheet, or downloads it on the web. */
export const saveFile = async ({ replica, vaultId }, { id, path }) => {
  const { base64, type } = await replica.vault(vaultId).readFile(id);

  await FileService.save({ name: nameOf(path), type }, (write) => write(toByteArray(base64)));
};
