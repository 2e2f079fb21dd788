import fc from 'fast-check';

import {classifyMoveSize} from '../../src/services/verdict';
import {formatMoveMultiple, formatZScore} from '../../src/utils/formatMove';
import {PROPERTY_OPTIONS} from '../../test/builders/propertyTests';

test.each([
  [2.6, '2.6', '+2.6'],
  [2.3, '2.3', '+2.3'],
  [1.97, '1.9', '+1.9'],
  [-2.99, '2.9', '−2.9'],
  [-3, '3.0', '−3.0'],
  [-0.04, '0.0', '0.0'],
])('z = %s reads %s× and %s', (zScore, multiple, signedZScore) => {
  expect(formatMoveMultiple(zScore)).toBe(multiple);
  expect(formatZScore(zScore)).toBe(signedZScore);
});

test('the printed multiple always agrees with the badge', () => {
  const zScoreArbitrary = fc
    .integer({min: -4_000, max: 4_000})
    .map(value => value / 1_000);

  fc.assert(
    fc.property(zScoreArbitrary, zScore => {
      const printed = Number(formatMoveMultiple(zScore));

      expect(classifyMoveSize(printed)).toBe(classifyMoveSize(zScore));
    }),
    PROPERTY_OPTIONS,
  );
});
