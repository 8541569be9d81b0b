import {
  classScheduleSchema,
  getSeoulWeekday,
  listSlotsOfWeekday,
  type ClassSlot,
} from './timetable';

const SCHEDULE = { title: '입문반', start: '19:00', end: '20:00', weekdays: [1] };

it.each([
  ['an end before its start', { end: '18:00' }, 'gyms.errors.endBeforeStart'],
  ['an end equal to its start', { end: '19:00' }, 'gyms.errors.endBeforeStart'],
  ['a time that does not exist', { end: '25:00' }, 'gyms.errors.invalidTime'],
  ['a class on no weekday', { weekdays: [] }, 'gyms.errors.weekdayRequired'],
  ['a title of only spaces', { title: '  ' }, 'common.errors.required'],
])('refuses %s', (_description, changes, reason) => {
  expect(classScheduleSchema.safeParse({ ...SCHEDULE, ...changes }).error?.issues[0]?.message).toBe(
    reason,
  );
});

it("lists one weekday's classes by start", () => {
  const slots: ClassSlot[] = [
    { id: 'evening', weekday: 1, start: '19:00', end: '20:00', title: '' },
    { id: 'tuesday', weekday: 2, start: '06:00', end: '07:00', title: '' },
    { id: 'dawn', weekday: 1, start: '06:00', end: '07:00', title: '' },
  ];
  expect(listSlotsOfWeekday(slots, 1).map((slot) => slot.id)).toEqual(['dawn', 'evening']);
});

it('starts Monday at midnight in Seoul', () => {
  const midnight = Date.parse('2027-01-11T00:00:00+09:00');
  expect([getSeoulWeekday(midnight - 1), getSeoulWeekday(midnight)]).toEqual([7, 1]);
});
