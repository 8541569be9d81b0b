import { useState } from 'react';

/**
 * Finds the item that an editor opened, and keeps it: a save or a deletion changes the live list
 * while the form is still open. Undefined while `items` loads, and null if it has no such item.
 */
export function useEditedItem<Item extends { id: string }>(
  items: Item[] | undefined,
  itemId: unknown,
): Item | null | undefined {
  const [editedItem, setEditedItem] = useState<Item>();
  if (editedItem) return editedItem;
  if (!items) return undefined;
  const item = items.find(({ id }) => id === itemId);
  if (item) setEditedItem(item);
  return item ?? null;
}
