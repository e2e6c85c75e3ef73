import { WORDS } from '../../../modules';
import { FileService } from '../../../services';

const UNSAFE_IN_FILE_NAMES = /[\\/:*?"<>|%#\p{Cc}]/gu;

/** Saves `entries` as `<name>.zip`, and says how it went. */
export const saveZip = async ({ toast }, name, entries) => {
  const { writeZip } = await import('../../../modules/writeZip');
  const file = { name: `${name.replace(UNSAFE_IN_FILE_NAMES, '-')}.zip`, type: 'application/zip' };

  await FileService.save(file, async (write) => {
    const { missing, notes } = await writeZip(entries, write, (done) => toast(WORDS.exporting.progress(done)));
    if (missing > 0) toast(WORDS.exporting.incomplete(notes, missing), { label: WORDS.done, onPress: () => {} });
    else toast(WORDS.exporting.finished(notes));
  });
};
