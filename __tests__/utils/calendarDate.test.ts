import fc from 'fast-check';
import {
  countDaysBetween,
  countRowsBefore,
  countRowsThrough,
  subtractMonths,
} from '../../src/utils/calendarDate';
import {addDays} from '../../test/builders';
import {PROPERTY_OPTIONS} from '../../test/builders/propertyTests';

test.each([
  ['2027-01-08', 3, '2026-10-08'],
  ['2027-05-31', 3, '2027-02-28'],
  ['2028-05-31', 3, '2028-02-29'],
  ['2028-02-29', 12, '2027-02-28'],
  ['2028-02-29', 48, '2024-02-29'],
])('%s minus %d months is %s', (date, monthCount, expected) => {
  expect(subtractMonths(date, monthCount)).toBe(expected);
});

test('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-03-12', '2027-03-15')).toBe(3);
});

test('counts the same rows as a linear scan', () => {
  const dateArbitrary = fc.nat(30).map(offset => addDays('2026-12-20', offset));
  const property = fc.property(
    fc.uniqueArray(dateArbitrary),
    dateArbitrary,
    (dates, limit) => {
      const rows = [...dates].sort().map(date => ({date}));

      expect(countRowsBefore(rows, limit)).toBe(
        dates.filter(date => date < limit).length,
      );
      expect(countRowsThrough(rows, limit)).toBe(
        dates.filter(date => date <= limit).length,
      );
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});
