import type { Sharer, ViewCapturer } from '@onetwo/frontend/lib/ports';
import { toPng } from 'html-to-image';

function downloadFile(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** Downloads what a phone would share or save. */
export const browserSharer: Sharer = {
  shareImage: async (uri) => downloadFile(uri, 'onetwo.png'),
  shareTextFile: async (fileName, text, type) =>
    downloadFile(URL.createObjectURL(new Blob([text], { type })), fileName),
  async saveToGallery(uri) {
    downloadFile(uri, 'onetwo.png');
    return 'saved';
  },
};

export const browserViewCapturer: ViewCapturer = {
  // In react-native-web, a View's ref is its DOM element.
  captureView: (view, canvasWidth, canvasHeight) =>
    toPng(view as unknown as HTMLElement, { canvasWidth, canvasHeight, pixelRatio: 1 }),
};
