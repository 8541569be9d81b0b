import { File, Paths } from 'expo-file-system';
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import type { Sharer } from '../ports';

export const sharer: Sharer = {
  shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' }),
  async shareTextFile(fileName, text, mimeType) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async saveToGallery(uri) {
    const isWriteOnly = true;
    if (!(await requestPermissionsAsync(isWriteOnly)).granted) return 'denied';
    await saveToLibraryAsync(uri);
    return 'saved';
  },
};
