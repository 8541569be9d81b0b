import type { FileStore } from '@onetwo/frontend/lib/ports';

async function readAsDataUrl(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** A browser has no document directory, so a file's name is its content, as a data URL. */
export const browserFileStore: FileStore = {
  saveFile: readAsDataUrl,
  getUri: (fileName) => fileName,
  readBytes: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  deleteFile: async () => {},
};
