import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getShareDirectory = () => new Directory(Paths.cache, 'exports');

export const files = {
  /** Resolves when the share sheet closes, also when the user cancelled it. */
  async shareFile({ name, mimeType, content }) {
    const directory = getShareDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, name);
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  /** `shareFile` keeps its file, since the receiving app can read it after the sheet closes. */
  async removeSharedFiles() {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
  },

  /** Resolves to null when the user cancels. The content is not read until `readText`. */
  async pickFile() {
    // No MIME type filter: Android providers may report JSON as application/octet-stream.
    const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return canceled ? null : { size: file.size, readText: () => file.text() };
  },
};
