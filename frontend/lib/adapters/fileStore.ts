import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import type { FileStore } from '../ports';

export const fileStore: FileStore = {
  async saveFile(temporaryUri) {
    const source = new File(temporaryUri);
    const fileName = `${randomUUID()}${source.extension}`;
    source.copy(new File(Paths.document, fileName));
    return fileName;
  },
  getUri: (fileName) => new File(Paths.document, fileName).uri,
  readBytes: (uri) => new File(uri).bytes(),
  async deleteFile(fileName) {
    const file = new File(Paths.document, fileName);
    if (file.exists) file.delete();
  },
};
