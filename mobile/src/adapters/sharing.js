import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

/** The system share sheet. expo-sharing accepts only files, and React Native's only text. */
export const sharing = {
  shareText: (message) => Share.share({ message }),

  /** `content` is a string or a Uint8Array. The sheet can open, save, print or send the file. */
  shareFile({ name, content, mimeType }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    return Sharing.shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
