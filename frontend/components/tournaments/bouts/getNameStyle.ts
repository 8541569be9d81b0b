import {
  getOppositeCorner,
  isDoubleWithdrawal,
  type Bout,
  type Corner,
} from '@onetwo/domain/tournaments/bout';
import type { ColorName } from '../../theme/colors';

/** The winner is bold. A loser and an undecided corner recede. */
export function getNameStyle(bout: Bout, corner: Corner): { color: ColorName; isBold: boolean } {
  const isMuted =
    bout[`${corner}Name`] === null ||
    bout.result === getOppositeCorner(corner) ||
    isDoubleWithdrawal(bout);
  return { color: isMuted ? 'textSecondary' : 'text', isBold: bout.result === corner };
}
