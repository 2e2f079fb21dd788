/** Arithmetic on `YYYY-MM-DD` dates. It uses UTC only, so the device's time zone has no effect. */

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the UTC calendar date of `timestamp` (epoch milliseconds). */
export function getUtcDate(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** Subtracts calendar months and clamps the day: 2027-05-31 minus 3 is 2027-02-28. */
export function subtractMonths(date: string, monthCount: number): string {
  const start = new Date(date);
  const year = start.getUTCFullYear();
  const monthIndex = start.getUTCMonth() - monthCount;
  const sameDay = Date.UTC(year, monthIndex, start.getUTCDate());
  const lastDayOfMonth = Date.UTC(year, monthIndex + 1, 0);
  return getUtcDate(Math.min(sameDay, lastDayOfMonth));
}

/** Returns `endDate` minus `startDate`, in days. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns how many of `rows` (unique dates, oldest first) are dated before `date`. */
export function countRowsBefore(
  rows: readonly {date: string}[],
  date: string,
): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const row = rows[middle];
    if (row && row.date < date) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns how many of `rows` (unique dates, oldest first) are dated on or before `date`. */
export function countRowsThrough(
  rows: readonly {date: string}[],
  date: string,
): number {
  const rowCount = countRowsBefore(rows, date);
  return rows[rowCount]?.date === date ? rowCount + 1 : rowCount;
}
