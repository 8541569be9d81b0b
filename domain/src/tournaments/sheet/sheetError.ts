export type SheetErrorCode =
  | 'unreadableEncoding'
  | 'tooManyBouts'
  | 'noHeader'
  | 'noBouts'
  | 'missingOrderColumn'
  | 'missingWeightClassColumn'
  | 'duplicateColumn'
  | 'ambiguousGymColumn'
  | 'unbalancedQuotes'
  | 'extraCells'
  | 'invalidOrder'
  | 'duplicateOrder'
  | 'missingName'
  | 'missingRing'
  | 'missingWeightClass'
  | 'formulaError'
  | 'tooLong'
  | 'unreadableReference'
  | 'unknownReference'
  | 'ambiguousReference'
  | 'repeatedReference'
  | 'laterReference'
  | 'otherCategoryReference'
  | 'unknownRing'
  | 'unknownDate';

/** The app translates `code` into a message that names the cause and the fix. */
export interface SheetError {
  /** The row as a spreadsheet numbers it, or null for the whole sheet. */
  row: number | null;
  code: SheetErrorCode;
  /** The cell text at fault, if any. */
  value: string;
}

/** Thrown while reading one row; the parser records it and continues with the next. */
export class RowError extends Error {
  constructor(
    readonly code: SheetErrorCode,
    readonly value = '',
  ) {
    super(`Sheet row rejected with code ${code} for value "${value}"`);
    this.name = 'RowError';
  }
}

/** Runs `readRow` and appends its `RowError`, if it throws one, to `errors`. */
export function collectRowError(errors: SheetError[], row: number, readRow: () => void): void {
  try {
    readRow();
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    errors.push({ row, code: error.code, value: error.value });
  }
}
