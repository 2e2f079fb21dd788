import fc from 'fast-check';

import {createLinearScale} from '../../src/utils/linearScale';
import {
  priceArbitrary,
  PROPERTY_OPTIONS,
} from '../../test/builders/propertyTests';

test('maps the domain onto a reversed range', () => {
  const scale = createLinearScale([10, 20], [100, 0]);

  expect([10, 12.5, 20].map(scale)).toEqual([100, 75, 0]);
});

test('maps an empty domain to the midpoint of the range', () => {
  expect(createLinearScale([5, 5], [0, 24])(5)).toBe(12);
});

test('maps any value of the domain into the range', () => {
  const pricesArbitrary = fc.tuple(
    priceArbitrary,
    priceArbitrary,
    priceArbitrary,
  );

  fc.assert(
    fc.property(pricesArbitrary, prices => {
      const [low, value, high] = [...prices].sort(
        (left, right) => left - right,
      );

      const position = createLinearScale([low, high], [0, 100])(value);

      expect(position).toBeGreaterThanOrEqual(0);
      expect(position).toBeLessThanOrEqual(100);
    }),
    PROPERTY_OPTIONS,
  );
});
