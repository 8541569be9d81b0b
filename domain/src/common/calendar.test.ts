import fc from 'fast-check';
import { getSeoulDate, getSeoulTime, SEOUL_TIME_ZONE } from './calendar';

it("agrees with the time zone database on Seoul's date and time", () => {
  const reference = new Intl.DateTimeFormat('sv-SE', {
    timeZone: SEOUL_TIME_ZONE,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const anyInstant = fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2100, 0) });

  fc.assert(
    fc.property(anyInstant, (instant) => {
      expect(`${getSeoulDate(instant)} ${getSeoulTime(instant)}`).toBe(reference.format(instant));
    }),
    { seed: 1 },
  );
});
