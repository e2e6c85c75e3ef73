import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const exportsFolder = () => new Directory(Paths.cache, 'exports');

export const FileService = {
  /** Expo's fetch holds a whole upload in memory, more than once. */
  largestUpload: 200 * 1024 * 1024,

  /** Removes the last export. The app that receives it may read it late, so it stays until the next one or a sign-out. */
  clearExports() {
    if (exportsFolder().exists) exportsFolder().delete();
  },

  /** Lets the user choose files. Each is `{ name, size, modifiedAt, body, read(), release() }`; `body` can be uploaded. */
  async pick() {
    // Phones disagree on the type of a .md file, and would grey it out under a filter.
    const { assets } = await getDocumentAsync({ multiple: true, type: '*/*' });

    return (assets ?? []).map(({ lastModified, name, uri }) => {
      const copy = new File(uri);

      return {
        body: copy,
        modifiedAt: lastModified,
        name,
        read: () => copy.bytes(),
        release: () => copy.delete(),
        size: copy.size,
      };
    });
  },

  /** Writes what `fill(write)` produces to a file, and hands that to the system's share sheet. */
  async save({ name, type }, fill) {
    FileService.clearExports();
    exportsFolder().create();

    const file = new File(exportsFolder(), name);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    try {
      await fill((bytes) => handle.writeBytes(bytes));
    } finally {
      handle.close();
    }
    await shareAsync(file.uri, { mimeType: type });
  },
};
