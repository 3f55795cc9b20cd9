import { TextInput } from 'react-native';

import { createFakeNotifier } from '../fakeNotifier';
import BrowserDatePicker from './BrowserDatePicker';
import './preview.css';

const TOKEN_KEY = 'tideover.sessionToken';

const tokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const files = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  // A download leaves no copy in the app's storage.
  async removeSharedFiles() {},

  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const [file] = input.files;
        resolve({ size: file.size, readText: () => file.text() });
      });
      input.click();
    });
  },
};

/** Returns a replacement for each device service whose library does not work in a browser. */
export function createBrowserServices() {
  return {
    tokenStore,
    files,
    notifier: createFakeNotifier(),
    DatePicker: BrowserDatePicker,
    SheetTextInput: TextInput,
  };
}
