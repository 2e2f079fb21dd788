import type {Source} from '../../src/api/types';
import {NOW} from './assets';

const TWO_HOURS_MS = 2 * 60 * 60_000;

/** A news item published two hours before `NOW`. */
export function buildSource(overrides: Partial<Source> = {}): Source {
  return {
    title: 'Apple raises its outlook',
    outlet: 'Example Wire',
    publishedAt: new Date(NOW - TWO_HOURS_MS).toISOString(),
    url: 'https://news.example/outlook',
    kind: 'news',
    ...overrides,
  };
}

export function buildDisclosure(): Source {
  return buildSource({
    title: 'Apple: earnings (8-K)',
    outlet: 'SEC EDGAR',
    url: 'https://filings.example/8-k',
    kind: 'disclosure',
  });
}

/** Returns `count` sources titled `Headline 1`, `Headline 2` and so on. */
export function buildSources(count: number): Source[] {
  return Array.from({length: count}, (_, index) =>
    buildSource({
      title: `Headline ${index + 1}`,
      url: `https://news.example/${index + 1}`,
    }),
  );
}
