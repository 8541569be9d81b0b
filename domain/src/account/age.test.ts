import { getAgeStatus, isPossiblyMinor } from './age';

const NOW = Date.parse('2027-06-01T12:00:00+09:00');

describe('getAgeStatus', () => {
  it.each([
    [2015, 'underage'],
    [2014, 'underage'],
    [2013, 'needsConfirmation'],
    [2012, 'accepted'],
    [2028, 'invalid'],
    [95, 'invalid'],
    [NaN, 'invalid'],
  ])('classifies the birth year %d as %s', (birthYear, expectedStatus) => {
    expect(getAgeStatus(birthYear, NOW)).toBe(expectedStatus);
  });

  it('starts a new year at midnight in Seoul', () => {
    expect(getAgeStatus(2014, Date.parse('2027-12-31T15:00:00Z'))).toBe('needsConfirmation');
  });
});

describe('isPossiblyMinor', () => {
  it('includes the year of the 19th birthday', () => {
    expect(isPossiblyMinor(2008, NOW)).toBe(true);
  });

  it('excludes the year after it', () => {
    expect(isPossiblyMinor(2007, NOW)).toBe(false);
  });
});
