import SystemClipboard from '@react-native-clipboard/clipboard';

import type { Clipboard } from './Clipboard';

export const nativeClipboard: Clipboard = {
  copyText(text) {
    SystemClipboard.setString(text);
  },
};
