import { isDay, isTimestamp } from '../../src/domain/validation';

test.each([
  ['2027-01-10', true],
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['10/01/2027', false],
  [null, false],
])('isDay(%j) is %s', (value, expectedResult) => {
  expect(isDay(value)).toBe(expectedResult);
});

test.each([
  ['2027-01-10T09:41:00.000Z', true],
  ['2027-01-10T29:41:00.000Z', false],
  ['2027-01-10', false],
  [1_799_574_060_000, false],
])('isTimestamp(%j) is %s', (value, expectedResult) => {
  expect(isTimestamp(value)).toBe(expectedResult);
});
