import type { Tournament } from '@onetwo/domain/tournaments/tournament';
import type { Formatter } from '../../lib/format';

export function formatDateRange(
  { formatDate }: Formatter,
  { startDate, endDate }: Tournament,
): string {
  return startDate === endDate
    ? formatDate(startDate)
    : `${formatDate(startDate)} – ${formatDate(endDate)}`;
}
