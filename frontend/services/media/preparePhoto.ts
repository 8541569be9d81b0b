import { AppError } from '@onetwo/domain/common/errors';
import type { LocalPhoto } from '@onetwo/domain/media/photo';
import {
  fitSize,
  getCenterSquare,
  PHOTO_ENCODING,
  THUMBNAIL_ENCODING,
  type PhotoEncoding,
} from '@onetwo/domain/media/photoEncoding';
import { Image, type ImageRef as DownloadedImage } from 'expo-image';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
  type ImageResult,
} from 'expo-image-manipulator';
import type { FileStore, Services } from '../../lib/ports';
import { sendRequest } from '../common/request';

/** Releases the context at once: a decoded 12-megapixel photo holds 48 MB of native memory. */
async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function encodeJpeg(
  fileStore: FileStore,
  original: string | DownloadedImage,
  { maxBytes, attempts }: PhotoEncoding,
  isSquare: boolean,
): Promise<ImageResult> {
  // The picker's dimensions can ignore the EXIF orientation; the decoded image's do not.
  const source = await renderImage(ImageManipulator.manipulate(original));
  const square = isSquare ? getCenterSquare(source) : null;
  try {
    for (const { maxEdge, quality } of attempts) {
      const context = ImageManipulator.manipulate(source);
      if (square) context.crop(square);
      const image = await renderImage(context.resize(fitSize(square ?? source, maxEdge)));
      const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      image.release();
      if ((await fileStore.readBytes(jpeg.uri)).byteLength <= maxBytes) return jpeg;
    }
  } finally {
    source.release();
  }
  throw new AppError('media.errors.unreadablePhoto');
}

/** Re-encodes a picked photo, which drops its metadata, and keeps it with a thumbnail. */
export async function preparePhoto(
  { fileStore }: Services,
  uri: string,
  isSquare: boolean,
): Promise<LocalPhoto> {
  const photo = await encodeJpeg(fileStore, uri, PHOTO_ENCODING, isSquare);
  const thumbnail = await encodeJpeg(fileStore, photo.uri, THUMBNAIL_ENCODING, true);
  return {
    fileName: await fileStore.saveFile(photo.uri),
    thumbnailFileName: await fileStore.saveFile(thumbnail.uri),
    width: photo.width,
    height: photo.height,
  };
}

/** Downloads the photo `key` and returns the URI of its thumbnail, in the cache directory. */
export async function prepareThumbnail(
  { fileStore, mediaStore }: Services,
  key: string,
): Promise<string> {
  const photo = await sendRequest(() => Image.loadAsync(mediaStore.urlFor(key)));
  try {
    return (await encodeJpeg(fileStore, photo, THUMBNAIL_ENCODING, true)).uri;
  } finally {
    photo.release();
  }
}
