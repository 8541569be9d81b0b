import fc from 'fast-check';
import { hasBothEntrants, listEntrants, listSourceBoutIds } from './bout';
import { getBracketLayout } from './bracketLayout';
import { listBrackets } from './brackets';
import { buildBracket, buildEntrants, getBout } from './fixtures';
import { groupByKey } from './labels';

fc.configureGlobal({ seed: 6 });

const entrantsArbitrary = fc
  .integer({ min: 1, max: 8 })
  .chain((gymCount) => fc.array(fc.nat(gymCount - 1), { minLength: 2, maxLength: 64, size: 'max' }))
  .map((gyms) =>
    buildEntrants(gyms.length).map((entrant, index) => ({ ...entrant, gymId: `g${gyms[index]}` })),
  );
const entrantCounts = Array.from({ length: 63 }, (_, index) => index + 2);

function getLayout(entrantCount: number) {
  const [bracket] = listBrackets(buildBracket(buildEntrants(entrantCount)));
  return getBracketLayout(bracket!, { bout: 100, bye: 60 });
}

it.each([
  { entrantCount: 5, byeCount: 3, boutCount: 4 },
  { entrantCount: 22, byeCount: 10, boutCount: 21 },
  { entrantCount: 2, byeCount: 0, boutCount: 1 },
])(
  'gives $entrantCount entrants $byeCount byes and $boutCount bouts',
  ({ entrantCount, ...expected }) => {
    const { nodes } = getLayout(entrantCount);
    expect({
      byeCount: nodes.filter(({ kind }) => kind === 'bye').length,
      boutCount: nodes.filter(({ kind }) => kind === 'bout').length,
    }).toEqual(expected);
  },
);

it('has byes only in the first round', () => {
  const byes = entrantCounts
    .flatMap((count) => getLayout(count).nodes)
    .filter(({ kind }) => kind === 'bye');
  expect(new Set(byes.map(({ column }) => column))).toEqual(new Set([0]));
});

it('draws no two bouts of a round on top of each other', () => {
  for (const count of entrantCounts) {
    const boutNodes = getLayout(count).nodes.filter(({ kind }) => kind === 'bout');
    for (const column of groupByKey(boutNodes, (node) => String(node.column)).values()) {
      const gaps = column.slice(1).map(({ centerY }, index) => centerY - column[index]!.centerY);
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(100);
    }
  }
});

it('enters every entrant exactly once', () => {
  fc.assert(
    fc.property(entrantsArbitrary, (entrants) => {
      const enteredIds = buildBracket(entrants)
        .flatMap(listEntrants)
        .map(({ id }) => id);
      expect(enteredIds.sort()).toEqual(entrants.map(({ id }) => id).sort());
    }),
  );
});

it('numbers every bout after its source bouts', () => {
  fc.assert(
    fc.property(entrantsArbitrary, (entrants) => {
      const bouts = buildBracket(entrants);
      const earlyBouts = bouts.filter((bout) =>
        listSourceBoutIds(bout).some((id) => getBout(bouts, id).order >= bout.order),
      );
      expect(earlyBouts).toEqual([]);
    }),
  );
});

it('pairs two boxers of one gym in the first round only when the draw has no room', () => {
  fc.assert(
    fc.property(entrantsArbitrary, (entrants) => {
      const { rounds } = listBrackets(buildBracket(entrants))[0]!;
      const firstRoundSlotCount = 2 ** (rounds.length - 1);
      const gymSizes = [...groupByKey(entrants, ({ gymId }) => gymId).values()].map(
        ({ length }) => length,
      );
      const sameGymBouts = rounds
        .at(-1)!
        .filter(hasBothEntrants)
        .filter((bout) => bout.redGymId === bout.blueGymId);
      expect(sameGymBouts).toHaveLength(Math.max(0, Math.max(...gymSizes) - firstRoundSlotCount));
    }),
  );
});

it('puts two boxers of an unlinked gym in opposite halves', () => {
  const entrants = buildEntrants(4).map((entrant, index) => ({
    ...entrant,
    gymId: null,
    gymName: ['강남복싱', '파도복싱', '강남 복싱', ''][index]!,
  }));
  const bouts = buildBracket(entrants);
  expect([getBout(bouts, 'b-2').redName, getBout(bouts, 'b-3').redName]).toEqual([
    '선수0',
    '선수2',
  ]);
});
