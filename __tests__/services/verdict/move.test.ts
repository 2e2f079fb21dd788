import {
  classifyMoveDriver,
  classifyMoveSize,
} from '../../../src/services/verdict';

test.each([
  [null, null],
  [1.99, 'normal'],
  [2, 'unusual'],
  [-2.5, 'unusual'],
  [2.99, 'unusual'],
  [3, 'extreme'],
  [-3, 'extreme'],
])('a z-score of %s is %s', (zScore, expected) => {
  expect(classifyMoveSize(zScore)).toBe(expected);
});

test.each([
  [4, 2, 2, 'market'],
  [4, 1.99, 2, 'asset'],
  [-4, -6, -2, 'market'],
  [4, -3, 2, 'asset'],
  [4, 0, 2, 'asset'],
  [1, 1, 0.99, 'ordinary_day'],
  [-1, 1, -0.99, 'ordinary_day'],
  [1, 1, 1, 'market'],
  [4, 1, null, 'asset'],
  [0, 1, null, 'ordinary_day'],
  [null, 1, null, null],
  [4, null, 2, null],
])(
  'a change of %s against a benchmark change of %s at z-score %s is %s',
  (changePct, benchmarkChangePct, zScore, expected) => {
    expect(classifyMoveDriver({changePct, benchmarkChangePct, zScore})).toBe(
      expected,
    );
  },
);
