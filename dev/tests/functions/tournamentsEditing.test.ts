import { getEntrant, type Outcome } from '@onetwo/domain/tournaments/bout';
import {
  applyResults,
  BLUE_WINS,
  buildBracket,
  buildEntrants,
  buildTournament,
  getBout,
  RED_WINS,
} from '@onetwo/domain/tournaments/fixtures';
import { createImportRows } from '@onetwo/domain/tournaments/importRows';
import {
  operatorInputSchemas,
  type OperatorAction,
} from '@onetwo/domain/tournaments/operatorInputs';
import { parseBoutSheet } from '@onetwo/domain/tournaments/parseBoutSheet';
import {
  callAs,
  createMember,
  getRefusalReason,
  readCollection,
  readDocument,
  writeDocuments,
} from '../support/functions';
import { createTournamentDocuments } from '../support/tournaments';

const tournament = buildTournament();
const ringDay = { date: tournament.startDate, ring: 'B' };
// b-2 is 선수0 against 선수2, b-3 is 선수1 against 선수3, and b-1 is their final.
const bracket = buildBracket(buildEntrants(4));
const semifinal = getBout(bracket, 'b-2');
const details = {
  ...semifinal,
  red: getEntrant(semifinal, 'red'),
  blue: getEntrant(semifinal, 'blue'),
};

const callAction = (action: OperatorAction, input: object) =>
  callAs('operator', `tournaments-${action}`, { tournamentId: 'cup', ...input });
const readBout = (boutId: string) => readDocument(`tournaments/cup/bouts/${boutId}`);
const readBouts = () => readCollection('tournaments/cup/bouts');

function recordResult(boutId: string, outcome: Outcome, overrides = {}) {
  return callAction('recordResult', {
    boutId,
    outcome,
    expectedRevision: 0,
    clearedBoutIds: [],
    ...overrides,
  });
}

function importSheet(lines: string[], removedBoutIds: string[] = []) {
  const { bouts } = parseBoutSheet(['순번,부별,체급,홍코너,청코너', ...lines].join('\n'));
  return callAction('importBouts', {
    rows: createImportRows(bouts, tournament, ringDay, () => null).rows,
    removedBoutIds,
  });
}

beforeEach(() =>
  Promise.all([
    createMember('operator', { roles: ['member', 'operator'] }),
    writeDocuments(createTournamentDocuments(tournament, bracket)),
  ]),
);

it('refuses every action for a coach', async () => {
  await createMember('coach', { roles: ['member', 'coach'] });
  const reasons = await Promise.all(
    Object.keys(operatorInputSchemas).map((action) =>
      getRefusalReason(callAs('coach', `tournaments-${action}`)),
    ),
  );
  expect(new Set(reasons)).toEqual(new Set(['common.errors.forbidden']));
});

it.each<[OperatorAction, object]>([
  [
    'saveTournament',
    {
      expectedRevision: 0,
      fields: { ...tournament, startDate: '2099-05-23', endDate: '2099-05-24' },
    },
  ],
  ['addBout', { boutId: 'new', ...ringDay, details }],
  ['editBout', { boutId: 'b-2', expectedRevision: 0, details: { ...details, round: '예선' } }],
  ['moveBout', { boutId: 'b-2', ...ringDay, ring: 'A', order: 2 }],
  ['deleteBout', { boutId: 'b-2' }],
  ['recordResult', { boutId: 'b-2', expectedRevision: 0, outcome: RED_WINS, clearedBoutIds: [] }],
  [
    'createBracket',
    {
      bracketId: 'new',
      fields: { ...ringDay, division: '', weightClass: '-70kg', entrants: buildEntrants(5) },
    },
  ],
])('applies %s once when a lost acknowledgement makes the app repeat it', async (action, input) => {
  const initialBouts = await readBouts();
  await callAction(action, input);
  const changedBouts = await readBouts();
  await callAction(action, input);
  expect(changedBouts).not.toEqual(initialBouts);
  expect(await readBouts()).toEqual(changedBouts);
});

describe('a form that is edited after a lost acknowledgement', () => {
  function createBracket(changes: object = {}) {
    const fields = { ...ringDay, division: '', weightClass: '-70kg', entrants: buildEntrants(4) };
    return callAction('createBracket', { bracketId: 'new', fields: { ...fields, ...changes } });
  }

  const readNewBouts = async () => (await readBouts()).filter(({ id }) => id.startsWith('new-'));

  it('moves the added bout to the end of the chosen ring', async () => {
    await callAction('addBout', { boutId: 'new', ...ringDay, details });
    await callAction('addBout', { boutId: 'new', ...ringDay, ring: 'A', details });
    expect(await readBout('new')).toMatchObject({ ring: 'A', order: 4 });
  });

  it('refuses to replace the bracket', async () => {
    await createBracket();
    expect(await getRefusalReason(createBracket({ entrants: buildEntrants(2) }))).toBe(
      'common.errors.alreadyReceived',
    );
  });

  it('keeps the result of a bracket whose edit was undone', async () => {
    await createBracket();
    await recordResult('new-2', RED_WINS);
    const bouts = await readNewBouts();
    await createBracket();
    expect(await readNewBouts()).toEqual(bouts);
  });
});

describe('a tournament', () => {
  const saveTournament = (changes: object, overrides = {}) =>
    callAction('saveTournament', {
      expectedRevision: 0,
      fields: { ...tournament, ...changes },
      ...overrides,
    });

  it('is created with normalized rings', async () => {
    await saveTournament({ rings: ['a링', ' Ring B', 'B'] }, { tournamentId: 'new' });
    expect(await readDocument('tournaments/new')).toMatchObject({
      rings: ['A', 'B'],
      status: 'scheduled',
    });
  });

  it('takes its bouts along when it is postponed', async () => {
    await saveTournament({ startDate: '2099-05-23', endDate: '2099-05-24' });
    expect((await readBout('b-1'))?.date).toBe('2099-05-23');
  });

  it.each([
    ['tournaments.errors.ringOrDateInUse', { rings: ['B'] }],
    ['tournaments.errors.endBeforeStart', { endDate: '2099-05-15' }],
    ['tournaments.errors.closesBeforeOpens', { regClosesAt: 0 }],
    ['common.errors.required', { name: '   ' }],
    ['common.errors.tooLong', { name: '가'.repeat(81) }],
  ])('is refused with %s', async (reason, changes) => {
    expect(await getRefusalReason(saveTournament(changes))).toBe(reason);
  });

  it('refuses an edit of an older revision', async () => {
    await saveTournament({ venue: '잠실' });
    expect(await getRefusalReason(saveTournament({ name: '새 이름' }))).toBe(
      'tournaments.errors.conflict',
    );
  });

  it('keeps its bouts when it is cancelled', async () => {
    await callAction('setCancelled', { isCancelled: true });
    expect((await readDocument('tournaments/cup'))?.status).toBe('cancelled');
    expect(await readBouts()).toHaveLength(3);
  });
});

describe('two operators at once', () => {
  it('cannot overwrite each other on one bout', async () => {
    const reasons = await Promise.all(
      [RED_WINS, BLUE_WINS].map((outcome) => getRefusalReason(recordResult('b-2', outcome))),
    );
    expect(new Set(reasons)).toEqual(new Set([null, 'tournaments.errors.conflict']));
    expect((await readBout('b-2'))?.result).toBe(reasons[0] === null ? 'red' : 'blue');
  });

  it('both advance their winners into one final, with their links', async () => {
    await Promise.all([recordResult('b-2', RED_WINS), recordResult('b-3', BLUE_WINS)]);
    expect(await readBout('b-1')).toMatchObject({
      redUserId: 'user-0',
      redGymId: 'gym-0',
      blueUserId: 'user-3',
      blueGymId: 'gym-3',
    });
  });

  it('can record a result on a bout that the other has just moved', async () => {
    await callAction('moveBout', { boutId: 'b-2', ...ringDay, order: 5 });
    await recordResult('b-2', RED_WINS);
    expect(await readBout('b-2')).toMatchObject({ ring: 'B', order: 5, result: 'red' });
  });
});

describe('correcting a semifinal after the final', () => {
  const finishedBouts = applyResults(bracket, {
    'b-2': RED_WINS,
    'b-3': RED_WINS,
    'b-1': RED_WINS,
  });
  beforeEach(() => writeDocuments(createTournamentDocuments(tournament, finishedBouts)));

  it('is refused until the operator has agreed to clear the final', async () => {
    expect(await getRefusalReason(recordResult('b-2', BLUE_WINS))).toBe(
      'tournaments.errors.laterBoutHasResult',
    );
  });

  it('then advances the other boxer and clears the final', async () => {
    await recordResult('b-2', BLUE_WINS, { clearedBoutIds: ['b-1'] });
    expect(await readBout('b-1')).toMatchObject({ redName: '선수2', result: null });
  });
});

it('refuses to delete a bout that has a result', async () => {
  await recordResult('b-2', RED_WINS);
  expect(await getRefusalReason(callAction('deleteBout', { boutId: 'b-2' }))).toBe(
    'tournaments.errors.boutHasResult',
  );
});

it('refuses a move to a ring that the tournament lacks', async () => {
  const moving = callAction('moveBout', { boutId: 'b-2', ...ringDay, ring: 'C', order: 1 });
  expect(await getRefusalReason(moving)).toBe('tournaments.errors.unknownRingOrDate');
});

describe('an import', () => {
  it('renumbers the stored bouts and keeps their results and links', async () => {
    await recordResult('b-2', RED_WINS);
    await importSheet([
      '7,일반부,-65kg,선수1,선수3',
      '8,,,선수0,선수2',
      '9,,,8경기 승자,7경기 승자',
    ]);
    expect(await readBouts()).toMatchObject([
      { id: 'b-1', order: 9, redUserId: 'user-0' },
      { id: 'b-2', order: 8, result: 'red' },
      { id: 'b-3', order: 7 },
    ]);
  });

  it('removes no bout that the preview did not show', async () => {
    expect(await getRefusalReason(importSheet(['1,일반부,-65kg,선수0(체육관0),새 선수']))).toBe(
      'tournaments.errors.conflict',
    );
  });

  it('writes 600 bouts once, however often it is sent', async () => {
    const lines = Array.from(
      { length: 600 },
      (_, index) => `${index + 1},신인부,${index},가${index},나${index}`,
    );
    await importSheet(lines);
    await importSheet(lines);
    expect(await readBouts()).toHaveLength(603);
  });
});
