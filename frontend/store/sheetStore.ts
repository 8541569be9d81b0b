import { create } from 'zustand';

/** The sheets that are on screen, from the lowest to the topmost. */
export const useSheetStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Puts `sheetId` on top, and returns the function that removes it. */
export function registerSheet(sheetId: string): () => void {
  useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
  return () =>
    useSheetStore.setState(({ sheetIds }) => ({
      sheetIds: sheetIds.filter((id) => id !== sheetId),
    }));
}
