import fc from 'fast-check';
import { advanceEntrants, applyResult } from './advancement';
import {
  CORNERS,
  getAdvancingEntrant,
  getEntrant,
  hasBothEntrants,
  NO_OUTCOME,
  type Bout,
} from './bout';
import { getPodium, listBrackets } from './brackets';
import {
  applyResults,
  BLUE_WINS,
  BOTH_WITHDRAW,
  buildBracket,
  buildEntrants,
  DRAW,
  getBout,
  RED_WINS,
} from './fixtures';

fc.configureGlobal({ seed: 6 });

// b-2 is 선수0 against 선수2, b-3 is 선수1 against 선수3, and b-1 is their final.
const entrants = buildEntrants(4);
const bracket = buildBracket(entrants);

it('advances the winner with their member and gym links', () => {
  const final = getBout(applyResults(bracket, { 'b-2': RED_WINS }), 'b-1');
  expect(getEntrant(final, 'red')).toEqual(entrants[0]);
});

it('never treats an undecided opponent as a bye', () => {
  expect(getBout(applyResults(bracket, { 'b-2': RED_WINS }), 'b-1').result).toBeNull();
});

it('refuses a result while a corner is undecided', () => {
  expect(() => applyResults(bracket, { 'b-1': RED_WINS })).toThrow('cornerUndecided');
});

it('shows blue in the final after a semifinal is corrected from red to blue', () => {
  const corrected = applyResults(applyResults(bracket, { 'b-2': RED_WINS }), { 'b-2': BLUE_WINS });
  expect(getBout(corrected, 'b-1').redName).toBe('선수2');
});

describe('after the final', () => {
  const finished = applyResults(bracket, { 'b-2': RED_WINS, 'b-3': RED_WINS, 'b-1': RED_WINS });

  it('reports the final as cleared when a semifinal changes its winner', () => {
    const { bouts, clearedBouts } = applyResult(finished, getBout(finished, 'b-2'), BLUE_WINS, 2);
    expect(clearedBouts.map(({ id }) => id)).toEqual(['b-1']);
    expect(getBout(bouts, 'b-1')).toMatchObject({ result: null, finishedAt: null });
  });

  it('keeps the final and the finishing time when only the method is corrected', () => {
    const { bouts } = applyResult(
      finished,
      getBout(finished, 'b-2'),
      { ...RED_WINS, method: 'KO' },
      2,
    );
    expect(getBout(bouts, 'b-1').result).toBe('red');
    expect(getBout(bouts, 'b-2').finishedAt).toBe(1);
  });

  it('shares third between the losing semifinalists', () => {
    expect(getPodium(listBrackets(finished)[0]!)).toEqual({
      champion: entrants[0],
      runnerUp: entrants[1],
      thirds: [entrants[2], entrants[3]],
    });
  });
});

describe('when both semifinalists withdraw', () => {
  it.each([
    ['before', { 'b-2': BOTH_WITHDRAW, 'b-3': RED_WINS }],
    ['after', { 'b-3': RED_WINS, 'b-2': BOTH_WITHDRAW }],
  ])('%s the other semifinal, the other finalist wins by walkover', (_timing, outcomes) => {
    expect(getBout(applyResults(bracket, outcomes), 'b-1')).toMatchObject({
      redName: null,
      blueName: '선수1',
      result: 'blue',
      method: 'walkover',
    });
  });

  it('withdraws the walkover once the semifinal is corrected', () => {
    const walkedOver = applyResults(bracket, { 'b-2': BOTH_WITHDRAW, 'b-3': RED_WINS });
    const final = getBout(applyResults(walkedOver, { 'b-2': RED_WINS }), 'b-1');
    expect(final).toMatchObject({ redName: '선수0', result: null });
  });

  it('crowns nobody if the other two withdraw as well', () => {
    const bouts = applyResults(bracket, { 'b-2': BOTH_WITHDRAW, 'b-3': BOTH_WITHDRAW });
    expect(getPodium(listBrackets(bouts)[0]!)).toBeNull();
  });
});

describe('a draw', () => {
  const drawn = applyResults(bracket, { 'b-2': DRAW, 'b-3': RED_WINS });

  it('advances nobody and gives no walkover', () => {
    expect(getBout(drawn, 'b-1')).toMatchObject({ redName: null, result: null });
  });

  it('advances the boxer whom the operator names, and stays a draw', () => {
    const bouts = applyResults(drawn, { 'b-2': { ...DRAW, advancingCorner: 'blue' } });
    expect([getBout(bouts, 'b-2').result, getBout(bouts, 'b-1').redName]).toEqual([
      'draw',
      '선수2',
    ]);
  });
});

describe('for 2 to 64 entrants', () => {
  const entrantCount = fc.integer({ min: 2, max: 64 });
  const anyOutcome = fc.constantFrom(
    RED_WINS,
    BLUE_WINS,
    RED_WINS,
    BLUE_WINS,
    DRAW,
    BOTH_WITHDRAW,
    NO_OUTCOME,
  );
  const editedBrackets = fc
    .tuple(entrantCount, fc.array(fc.tuple(fc.nat(), anyOutcome), { maxLength: 120, size: 'max' }))
    .map(([count, edits]) =>
      edits.reduce(
        (bouts: Bout[], [index, outcome]) => {
          const readyBouts = bouts.filter(hasBothEntrants);
          return applyResult(bouts, readyBouts[index % readyBouts.length]!, outcome, 1).bouts;
        },
        buildBracket(buildEntrants(count)),
      ),
    );

  it('eliminates everyone but the champion exactly once', () => {
    fc.assert(
      fc.property(entrantCount, fc.infiniteStream(fc.boolean()), (count, redWins) => {
        const initial = buildBracket(buildEntrants(count));
        const outcomes = initial.map(({ id }) => [id, redWins.next().value ? RED_WINS : BLUE_WINS]);
        const bouts = applyResults(initial, Object.fromEntries(outcomes));
        const loserIds = bouts.map((bout) =>
          bout.result === 'red' ? bout.blueEntrantId : bout.redEntrantId,
        );
        const championId = getPodium(listBrackets(bouts)[0]!)!.champion.id;
        expect(new Set([...loserIds, championId]).size).toBe(count);
      }),
    );
  });

  it("holds each source's winner in its corner after any results and corrections", () => {
    fc.assert(
      fc.property(editedBrackets, (bouts) => {
        for (const bout of bouts) {
          for (const corner of CORNERS.filter((side) => bout[`${side}SourceBoutId`] !== null)) {
            const source = getBout(bouts, bout[`${corner}SourceBoutId`]!);
            expect(getEntrant(bout, corner)).toEqual(getAdvancingEntrant(source));
          }
        }
      }),
      { numRuns: 40 },
    );
  });

  it('changes nothing when it advances again', () => {
    fc.assert(
      fc.property(editedBrackets, (bouts) => {
        expect(advanceEntrants(bouts)).toEqual(bouts);
      }),
      { numRuns: 40 },
    );
  });
});
