import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const FileService = {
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
    // The receiving app may read the file after the sheet closes, so it is only cleared by the next export.
    const folder = new Directory(Paths.cache, 'exports');
    if (folder.exists) folder.delete();
    folder.create();

    const file = new File(folder, name);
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
