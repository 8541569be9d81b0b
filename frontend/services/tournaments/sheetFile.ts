import { AppError } from '@onetwo/domain/common/errors';
import { SHEET_MAX_LENGTH } from '@onetwo/domain/tournaments/parseBoutSheet';
import { getDocumentAsync } from 'expo-document-picker';
import type { Services } from '../../lib/ports';

export interface SheetFile {
  name: string;
  text: string;
}

/** Resolves with null if the operator cancels. */
export async function pickSheetFile({ fileStore }: Services): Promise<SheetFile | null> {
  // Android's providers disagree on the MIME type of a CSV file, so no type is excluded.
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return null;
  if ((asset.size ?? 0) > SHEET_MAX_LENGTH) throw new AppError('tournaments.errors.fileTooLarge');
  return { name: asset.name, text: new TextDecoder().decode(await fileStore.readBytes(asset.uri)) };
}
