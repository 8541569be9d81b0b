import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

export type PhotoSource = 'library' | 'camera';

/** Resolves with no URIs if the user cancels. The system's library picker needs no permission. */
export async function pickPhotoUris(
  source: PhotoSource,
  maxCount: number,
  allowsEditing: boolean,
): Promise<string[] | 'denied'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launchPicker({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
    ...(allowsEditing && { allowsEditing, aspect: [1, 1] }),
  });
  // Some Android pickers ignore selectionLimit.
  return (assets ?? []).slice(0, maxCount).map((asset) => asset.uri);
}

/** Resolves, once, with what was picked if Android killed the app while the picker was open. */
export async function readPendingPhotoUris(): Promise<string[]> {
  const result = await getPendingResultAsync();
  const assets = result && 'assets' in result ? result.assets : null;
  return (assets ?? []).map((asset) => asset.uri);
}
