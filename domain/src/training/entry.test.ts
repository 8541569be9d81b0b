import { countTotalRounds, entryFormSchema, getDefaultVisibility } from './entry';
import { resolveExercise } from './exercises';
import { createWeeklyReport } from './report';

describe('entryFormSchema', () => {
  const entry = {
    id: 'entry',
    date: '2027-01-04',
    durationMin: 60,
    rows: [],
    sparringRounds: 0,
    notes: '',
    photos: [],
    visibility: 'private',
    createdAt: 0,
  };

  it.each([
    [{ notes: '가'.repeat(2001) }, 'common.errors.tooLong'],
    [{ durationMin: 0 }, 'training.errors.duration'],
    [{ durationMin: 601 }, 'training.errors.duration'],
    [{ date: '2027-02-30' }, 'common.errors.invalidDate'],
    [{ notes: '바카라', visibility: 'followers' }, 'moderation.errors.spam'],
  ])('refuses invalid input %#', (changes, expectedReason) => {
    expect(entryFormSchema.safeParse({ ...entry, ...changes }).error?.issues[0]?.message).toBe(
      expectedReason,
    );
  });

  it('filters the exercise names of a shared entry', () => {
    const rows = [{ exercise: '바카라', rounds: 1 }];
    const { error } = entryFormSchema.safeParse({ ...entry, rows, visibility: 'followers' });
    expect(error?.issues).toMatchObject([{ message: 'moderation.errors.spam' }]);
  });

  it('does not filter private notes', () => {
    expect(entryFormSchema.safeParse({ ...entry, notes: '바카라' }).success).toBe(true);
  });
});

it.each([
  [2, 5],
  [0, 5],
  [3, 6],
])('totals bag 3 and sparring 2 with sparringRounds %i as %i', (sparringRounds, expectedTotal) => {
  const rows = [
    { exercise: 'heavyBag', rounds: 3 },
    { exercise: 'sparring', rounds: 2 },
  ];
  expect(countTotalRounds({ rows, sparringRounds })).toBe(expectedTotal);
});

it.each([
  [null, false, false, 'private'],
  [null, true, false, 'coaches'],
  ['followers', true, false, 'followers'],
  ['followers', true, true, 'private'],
] as const)(
  'defaults last choice %s, gym member %s, suspended %s to %s',
  (lastChoice, isGymMember, isSuspended, expected) => {
    expect(getDefaultVisibility({ lastChoice, isGymMember, isSuspended })).toBe(expected);
  },
);

it.each([
  ['쉐도우', 'shadowBoxing'],
  [' HEAVY BAG ', 'heavyBag'],
  ['샌드백'.normalize('NFD'), 'heavyBag'],
  ['케틀벨스윙', '케틀벨 스윙'],
  [' 버피 ', '버피'],
])('resolves the exercise "%s" to %s', (text, expectedExercise) => {
  expect(resolveExercise(text, ['케틀벨 스윙'])).toBe(expectedExercise);
});

it('sums only Monday to Sunday into a weekly report', () => {
  const dayTotals = ['2027-01-03', '2027-01-04', '2027-01-10', '2027-01-11'].map((date) => ({
    date,
    sessionCount: 2,
    durationMin: 50,
    sparringRounds: 3,
  }));
  expect(createWeeklyReport(dayTotals, '2027-01-04')).toMatchObject({
    trainedDayCount: 2,
    sessionCount: 4,
    durationMin: 100,
    sparringRounds: 6,
  });
});
