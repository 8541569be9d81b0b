import { useEffect, useId, type PropsWithChildren, type ReactElement } from 'react';
import { registerSheet, useSheetStore } from '../../store/sheetStore';
import { OverlayTarget } from './OverlayTarget';

/** Holds the screens, which any sheet covers. */
export function ScreenLayer({ children }: PropsWithChildren): ReactElement {
  const isCovered = useSheetStore(({ sheetIds }) => sheetIds.length > 0);
  return <OverlayTarget isCovered={isCovered}>{children}</OverlayTarget>;
}

/** Holds one sheet until the end of its exit animation. A later sheet covers it. */
export function SheetLayer({ children }: PropsWithChildren): ReactElement {
  const sheetId = useId();
  const isCovered = useSheetStore(({ sheetIds }) => sheetIds.slice(0, -1).includes(sheetId));
  useEffect(() => registerSheet(sheetId), [sheetId]);
  return <OverlayTarget isCovered={isCovered}>{children}</OverlayTarget>;
}
