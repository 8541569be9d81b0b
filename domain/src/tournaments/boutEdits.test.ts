import { compareBouts, createBout, getEntrant, type Bout } from './bout';
import { applyBoutDetails, applyBoutMove, removeBouts } from './boutEdits';
import { applyResults, buildBracket, buildEntrants, getBout, RED_WINS } from './fixtures';

const date = '2099-05-16';
const bracket = applyResults(buildBracket(buildEntrants(4)), { 'b-2': RED_WINS });

function getDetails(bout: Bout) {
  return { ...bout, red: getEntrant(bout, 'red'), blue: getEntrant(bout, 'blue') };
}

describe('applyBoutMove', () => {
  const bouts = ['A1', 'A2', 'A3', 'B1', 'B2', 'B5'].map((id) =>
    createBout({ id, date, ring: id[0]!, order: Number(id[1]), division: '', weightClass: '60' }),
  );

  function describeRing(movedBouts: Bout[], ring: string) {
    const ringBouts = movedBouts.filter((bout) => bout.ring === ring).sort(compareBouts);
    return ringBouts.map(({ id, order }) => `${order}:${id}`).join(' ');
  }

  it('rotates the numbers inside a ring', () => {
    const moved = applyBoutMove(bouts, getBout(bouts, 'A1'), { date, ring: 'A', order: 3 });
    expect(describeRing(moved, 'A')).toBe('1:A2 2:A3 3:A1');
  });

  it('renumbers another ring only up to its first free number', () => {
    const moved = applyBoutMove(bouts, getBout(bouts, 'A2'), { date, ring: 'B', order: 1 });
    expect([describeRing(moved, 'A'), describeRing(moved, 'B')]).toEqual([
      '1:A1 3:A3',
      '1:A2 2:B1 3:B2 5:B5',
    ]);
  });

  it('keeps the result', () => {
    const moved = applyBoutMove(bracket, getBout(bracket, 'b-2'), { date, ring: 'B', order: 7 });
    expect(getBout(moved, 'b-2')).toMatchObject({ ring: 'B', order: 7, result: 'red' });
  });

  it('refuses to put a final before its semifinal', () => {
    expect(() =>
      applyBoutMove(bracket, getBout(bracket, 'b-1'), { date, ring: 'A', order: 1 }),
    ).toThrow('bracketOrder');
  });
});

describe('applyBoutDetails', () => {
  const final = getBout(bracket, 'b-1');
  const details = getDetails(final);

  it('links a member in every round of that boxer, and keeps results', () => {
    const edited = applyBoutDetails(bracket, final, {
      ...details,
      red: { ...details.red!, userId: 'kim' },
    });
    expect(getBout(edited, 'b-2')).toMatchObject({ redUserId: 'kim', result: 'red' });
  });

  it('changes the weight class of the whole bracket', () => {
    const edited = applyBoutDetails(bracket, final, { ...details, weightClass: '-70kg' });
    expect(edited.map(({ weightClass }) => weightClass)).toEqual(['-70kg', '-70kg', '-70kg']);
  });

  it('refuses to replace a boxer in a bout that has a result', () => {
    const semifinal = getBout(bracket, 'b-2');
    expect(() =>
      applyBoutDetails(bracket, semifinal, { ...getDetails(semifinal), red: null }),
    ).toThrow('entrantLocked');
  });
});

it('leaves a corner undecided, not a bye, when its source bout is removed', () => {
  expect(getBout(removeBouts(bracket, new Set(['b-3'])), 'b-1')).toMatchObject({
    blueSourceBoutId: null,
    blueName: null,
    result: null,
  });
});
