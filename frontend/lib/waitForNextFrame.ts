/** Resolves after the next frame is drawn. A tap shows its result first, then starts its write. */
export function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
