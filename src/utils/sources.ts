import type {Source} from '../api/types';

const MAX_SOURCE_COUNT = 8;

export type SourceListRow = {source: Source; citationNumber?: number};

/** Lists the summary's sources under their numbers, then fills the remaining rows with other sources. */
export function mergeSources(
  summarySources: readonly Source[],
  latestSources: readonly Source[],
): SourceListRow[] {
  const otherSources = latestSources.filter(
    ({url}) => !summarySources.some(source => source.url === url),
  );
  return [
    ...summarySources.map((source, index) => ({
      source,
      citationNumber: index + 1,
    })),
    ...otherSources.map(source => ({source})),
  ].slice(0, MAX_SOURCE_COUNT);
}

type SummarySegment = string | Required<SourceListRow>;

/** Splits `summary` into text and citations. A marker without a matching source stays text. */
export function splitCitations(
  summary: string,
  sources: readonly Source[],
): SummarySegment[] {
  return summary.split(/(\[\d+\])/).map(text => {
    const citationNumber = Number(/^\[(\d+)\]$/.exec(text)?.[1]);
    const source = sources[citationNumber - 1];
    return source ? {source, citationNumber} : text;
  });
}
