/** Formats a difference with its sign, such as +2 or −1. */
export function formatChange(change: number): string {
  return change > 0 ? `+${change}` : `−${-change}`;
}
