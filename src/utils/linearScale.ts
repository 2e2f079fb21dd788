type Interval = readonly [start: number, end: number];

/** Returns the function that maps `domain` onto `range`. An empty domain maps to the midpoint of `range`. */
export function createLinearScale(
  [domainStart, domainEnd]: Interval,
  [rangeStart, rangeEnd]: Interval,
): (value: number) => number {
  return value => {
    const fraction =
      domainStart === domainEnd
        ? 0.5
        : (value - domainStart) / (domainEnd - domainStart);
    return rangeStart + fraction * (rangeEnd - rangeStart);
  };
}
