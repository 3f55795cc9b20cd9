import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const files = {
  /** Resolves when the share sheet closes, also when the user cancelled it. */
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  /** Resolves to null when the user cancels. The content is not read until `readText`. */
  async pickFile() {
    // No MIME type filter: Android providers may report JSON as application/octet-stream.
    const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return canceled ? null : { size: file.size, readText: () => file.text() };
  },
};
