import { create } from 'zustand';

/** Photos that were picked for a process that Android killed, until a form takes them. */
export const useRecoveredPhotoStore = create<{ uris: string[] }>(() => ({ uris: [] }));

/** Removes and returns the first `maxCount` URIs. */
export function takeRecoveredPhotoUris(maxCount: number): string[] {
  const { uris } = useRecoveredPhotoStore.getState();
  useRecoveredPhotoStore.setState({ uris: uris.slice(maxCount) });
  return uris.slice(0, maxCount);
}
