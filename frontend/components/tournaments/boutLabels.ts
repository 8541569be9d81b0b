import {
  getWinningCorner,
  isDoubleWithdrawal,
  type Bout,
  type BoutSlot,
  type Category,
  type Corner,
} from '@onetwo/domain/tournaments/bout';
import type { TFunction } from 'i18next';

/** "B링 14경기". */
export function formatSlot(
  t: TFunction,
  { ring, order }: Pick<BoutSlot, 'ring' | 'order'>,
): string {
  return t('tournaments.bout.slot', { ring, order });
}

export function formatCategory({ division, weightClass }: Category): string {
  return `${division} ${weightClass}`.trim();
}

export function formatRoundSize(t: TFunction, roundSize: number): string {
  if (roundSize === 2) return t('tournaments.rounds.final');
  if (roundSize === 4) return t('tournaments.rounds.semifinal');
  if (roundSize === 8) return t('tournaments.rounds.quarterfinal');
  return t('tournaments.rounds.roundOf', { size: roundSize });
}

/** "남자 일반부 -65kg · 준결승". `roundSize` is undefined outside a bracket. */
export function formatBoutTitle(t: TFunction, bout: Bout, roundSize: number | undefined): string {
  const round = bout.round || (roundSize && formatRoundSize(t, roundSize));
  return round ? `${formatCategory(bout)} · ${round}` : formatCategory(bout);
}

/** The boxer's name, or else what the corner is waiting for. */
export function formatCornerName(
  t: TFunction,
  bout: Bout,
  corner: Corner,
  boutsById: ReadonlyMap<string, Bout>,
): string {
  const name = bout[`${corner}Name`];
  if (name !== null) return name;
  const source = boutsById.get(bout[`${corner}SourceBoutId`] ?? '');
  if (!source) return t('tournaments.bout.undecided');
  if (isDoubleWithdrawal(source)) return t('tournaments.bout.noOpponent');
  const { ring, order } = source;
  return ring === bout.ring
    ? t('tournaments.bout.winnerOf', { order })
    : t('tournaments.bout.winnerOfRing', { ring, order });
}

/** How `corner` won or advanced, or null if it did neither. */
export function formatCornerResult(t: TFunction, bout: Bout, corner: Corner): string | null {
  if (bout.advancingCorner === corner) return t('tournaments.results.advances');
  const isWinner = getWinningCorner(bout) === corner;
  return isWinner ? t(`tournaments.methods.${bout.method ?? 'decision'}`) : null;
}

/** The result of a bout without a winner, or else null. */
export function formatTiedResult(t: TFunction, bout: Bout): string | null {
  if (isDoubleWithdrawal(bout)) return t('tournaments.results.bothWithdrew');
  const { result } = bout;
  return result === 'draw' || result === 'noContest' ? t(`tournaments.results.${result}`) : null;
}

/** Everything that a bout's card shows, for a screen reader. */
export function describeBout(t: TFunction, bout: Bout, names: Record<Corner, string>): string {
  const describeCorner = (corner: Corner): (string | null)[] => [
    `${t(`tournaments.corners.${corner}`)} ${names[corner]}`,
    bout[`${corner}GymName`],
    formatCornerResult(t, bout, corner),
  ];
  return [
    formatSlot(t, bout),
    formatCategory(bout),
    ...describeCorner('red'),
    ...describeCorner('blue'),
    formatTiedResult(t, bout),
  ]
    .filter(Boolean)
    .join(', ');
}
