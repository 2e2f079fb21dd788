import fc from 'fast-check';

import {
  buildChartLayout,
  findCeilingLabelAnchor,
  findExtremes,
  PLOT_BOTTOM,
  PLOT_TOP,
} from '../../src/screens/VerdictResult/PriceChart/chartLayout';
import {buildDailyCloses} from '../../test/builders';
import {
  closeValuesArbitrary,
  PROPERTY_OPTIONS,
} from '../../test/builders/propertyTests';

const WIDTH = 320;

function buildPoints(closes, averages = []) {
  return buildDailyCloses(closes).map((row, index) => ({
    ...row,
    sma50: averages[index] ?? null,
    decision: null,
  }));
}

/** Returns the `[x, y]` vertices of an SVG path of straight segments. */
function parseVertices(path) {
  return path
    .split(/[MLZ]/)
    .filter(Boolean)
    .map(vertex => vertex.split(',').map(Number));
}

test('the price axis spans the closes, the average and the ceiling', () => {
  const {scaleY} = buildChartLayout(
    buildPoints([100, 110], [null, 130]),
    90,
    WIDTH,
  );

  expect([130, 90].map(scaleY)).toEqual([PLOT_TOP, PLOT_BOTTOM]);
});

test('the average line starts at the first point that has one', () => {
  const points = buildPoints([100, 110, 120], [null, 105, 110]);

  const {averagePath, scaleX} = buildChartLayout(points, 90, WIDTH);

  expect(parseVertices(averagePath).map(([x]) => x)).toEqual([
    scaleX(1),
    scaleX(2),
  ]);
});

test('finds the first index of the highest and of the lowest close', () => {
  expect(findExtremes(buildPoints([5, 9, 2, 9, 2]))).toEqual({
    high: {index: 1, close: 9},
    low: {index: 2, close: 2},
  });
});

test('at any price scale, each close is one vertex inside the plot', () => {
  fc.assert(
    fc.property(closeValuesArbitrary, closes => {
      const ceiling = closes.at(-1) * 0.95;

      const {pricePath} = buildChartLayout(buildPoints(closes), ceiling, WIDTH);

      const verticesInside = parseVertices(pricePath).filter(
        ([x, y]) => x >= 0 && x <= WIDTH && y >= PLOT_TOP && y <= PLOT_BOTTOM,
      );
      expect(verticesInside).toHaveLength(closes.length);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the ceiling label goes under its line when the price runs just above it', () => {
  const points = buildPoints([50, ...Array(98).fill(108), 150]);
  const layout = buildChartLayout(points, 100, WIDTH);

  const {top} = findCeilingLabelAnchor(points, layout, 100);

  expect(top).toBeGreaterThan(layout.scaleY(100));
});

test('the ceiling label stays inside the plot when the ceiling is the lowest price', () => {
  const points = buildPoints([150, ...Array(99).fill(104)]);
  const layout = buildChartLayout(points, 100, WIDTH);

  const {top} = findCeilingLabelAnchor(points, layout, 100);

  expect(top).toBeLessThan(PLOT_BOTTOM);
});
