import { getBoutRecord } from './boutRecord';
import { createBoutMatcher } from './boutSearch';
import { getCalendarBars } from './calendarBars';
import {
  applyResults,
  BOTH_WITHDRAW,
  buildBracket,
  buildEntrants,
  buildTournament,
  getBout,
  RED_WINS,
} from './fixtures';
import { isGymBout, listOwnBouts } from './viewer';

const bouts = applyResults(buildBracket(buildEntrants(4)), { 'b-2': RED_WINS });
const guest = { uid: null, claimedEntrantId: null, gymIds: [] };
const listIds = (matches: typeof bouts) => matches.map(({ id }) => id);

describe('own bouts', () => {
  it('follow a linked member into the next round', () => {
    expect(listIds(listOwnBouts(bouts, { ...guest, uid: 'user-0' }))).toEqual(['b-2', 'b-1']);
  });

  it('follow a claimed entrant into the next round', () => {
    const viewer = { ...guest, uid: 'unlinked', claimedEntrantId: 'entrant-0' };
    expect(listIds(listOwnBouts(bouts, viewer))).toEqual(['b-2', 'b-1']);
  });

  it('are none for a guest, although unlinked corners have no uid either', () => {
    expect(
      listOwnBouts(
        bouts.map((bout) => ({ ...bout, redUserId: null })),
        guest,
      ),
    ).toEqual([]);
  });
});

it("finds the bouts of the viewer's verified gyms", () => {
  expect(listIds(bouts.filter((bout) => isGymBout(bout, { ...guest, gymIds: ['gym-3'] })))).toEqual(
    ['b-3'],
  );
});

it.each([
  ['선수3', ['b-3']],
  ['체육관 2', ['b-2']],
  ['2', ['b-3']],
  ['A링 3경기', ['b-1']],
  ['B3', []],
])('searches for %s', (query, expectedIds) => {
  expect(listIds(bouts.filter(createBoutMatcher(query)))).toEqual(expectedIds);
});

describe('getBoutRecord', () => {
  it("prefills the loser's side", () => {
    expect(getBoutRecord(buildTournament(), getBout(bouts, 'b-2'), 'blue')).toMatchObject({
      id: 'cup-b-2',
      outcome: 'loss',
      method: 'decision',
      opponentName: '선수0',
    });
  });

  it('offers nothing for a final without an opponent', () => {
    const final = getBout(applyResults(bouts, { 'b-3': BOTH_WITHDRAW }), 'b-1');
    expect(getBoutRecord(buildTournament(), final, 'red')).toBeNull();
  });
});

it('stacks calendar bars that share a day and clips them to the week', () => {
  const week = [10, 11, 12, 13, 14, 15, 16].map((day) => `2099-05-${day}`);
  const tournaments = [
    buildTournament({ startDate: '2099-05-09', endDate: '2099-05-11' }),
    buildTournament({ startDate: '2099-05-11', endDate: '2099-05-11' }),
    buildTournament({ startDate: '2099-05-16', endDate: '2099-05-17' }),
  ];
  expect(getCalendarBars(week, tournaments)).toMatchObject([
    { firstColumn: 0, columnCount: 2, lane: 0 },
    { firstColumn: 1, columnCount: 1, lane: 1 },
    { firstColumn: 6, columnCount: 1, lane: 0 },
  ]);
});
