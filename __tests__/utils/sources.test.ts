import fc from 'fast-check';

import {mergeSources, splitCitations} from '../../src/utils/sources';
import {buildSources} from '../../test/builders';
import {PROPERTY_OPTIONS} from '../../test/builders/propertyTests';

const SOURCES = buildSources(12);
const [first, second, third] = SOURCES;
const sourcesArbitrary = fc.shuffledSubarray(SOURCES, {maxLength: 8});

describe('mergeSources', () => {
  test('numbers the summary’s sources and appends the others without a number', () => {
    expect(mergeSources([second, first], [third, first])).toEqual([
      {source: second, citationNumber: 1},
      {source: first, citationNumber: 2},
      {source: third},
    ]);
  });

  test('lists every cited source under its number, and at most 8 distinct rows', () => {
    fc.assert(
      fc.property(sourcesArbitrary, sourcesArbitrary, (cited, latest) => {
        const rows = mergeSources(cited, latest);

        expect(rows.filter(row => row.citationNumber)).toEqual(
          cited.map((source, index) => ({source, citationNumber: index + 1})),
        );
        expect(rows).toHaveLength(
          Math.min(8, new Set([...cited, ...latest]).size),
        );
        expect(new Set(rows.map(row => row.source)).size).toBe(rows.length);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('splitCitations', () => {
  test('replaces each marker with its source', () => {
    const segments = splitCitations('It rose [2][1].', [first, second]);

    expect(segments.filter(Boolean)).toEqual([
      'It rose ',
      {source: second, citationNumber: 2},
      {source: first, citationNumber: 1},
      '.',
    ]);
  });

  test.each(['[0]', '[3]', '[a]', '[1', '1'])('keeps %s as text', text => {
    expect(splitCitations(text, [first, second]).filter(Boolean)).toEqual([
      text,
    ]);
  });

  test('loses no text', () => {
    const summaryArbitrary = fc.string({
      unit: fc.constantFrom('[', ']', '1', '9', '[1]', '[2]', ' ', '상승'),
    });

    fc.assert(
      fc.property(summaryArbitrary, sourcesArbitrary, (summary, sources) => {
        const texts = splitCitations(summary, sources).map(segment =>
          typeof segment === 'string' ? segment : `[${segment.citationNumber}]`,
        );

        expect(texts.join('')).toBe(summary);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
