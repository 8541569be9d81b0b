import { createFormatter } from './format';

const NOW = new Date(2027, 0, 10, 14, 20).getTime();
const MINUTE_MS = 60_000;
const korean = createFormatter('ko');
const english = createFormatter('en');

beforeAll(() => jest.useFakeTimers({ now: NOW }));
afterAll(() => jest.useRealTimers());

it.each([
  [-5, '방금 전', 'Just now'],
  [0, '방금 전', 'Just now'],
  [59, '59분 전', '59m ago'],
  [60, '1시간 전', '1h ago'],
  [6 * 24 * 60, '6일 전', '6d ago'],
  [7 * 24 * 60, '1월 3일', 'Jan 3'],
])('describes the instant %d minutes ago', (minutes, expectedKorean, expectedEnglish) => {
  const instant = NOW - minutes * MINUTE_MS;
  expect(korean.formatRelativeTime(instant)).toBe(expectedKorean);
  expect(english.formatRelativeTime(instant)).toBe(expectedEnglish);
});

it('omits the current year from a date', () => {
  expect(korean.formatDate('2027-03-01')).toBe('3월 1일 (월)');
});

it('includes any other year in a date', () => {
  expect(english.formatDate('2026-12-31')).toBe('Thu, Dec 31, 2026');
});

it('shows a Seoul time whatever the time zone of the device', () => {
  expect(english.formatSeoulTime(Date.parse('2027-01-10T05:20:00Z'))).toBe('14:20');
});

it('names weekdays from Sunday', () => {
  expect([0, 1, 6, 7].map(korean.formatWeekday)).toEqual(['일', '월', '토', '일']);
});
