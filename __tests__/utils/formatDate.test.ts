import {execFileSync} from 'node:child_process';
import {
  formatAge,
  formatDate,
  formatDateWithYear,
  formatMonth,
  formatQuoteDateTime,
  formatQuoteTime,
} from '../../src/utils/formatDate';
import {NOW} from '../../test/builders';

/** Evaluates `call` on the module in a child process, since a Jest test cannot change its time zone. */
function evaluateInDeviceZone(timeZone: string, call: string): string {
  const modulePath = JSON.stringify(
    require.resolve('../../src/utils/formatDate'),
  );
  return execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--print', `require(${modulePath}).${call}`],
    {env: {...process.env, TZ: timeZone}, encoding: 'utf8'},
  ).trim();
}

test.each([
  [formatDate, 'en', 'Jan 8'],
  [formatDate, 'ko', '1월 8일'],
  [formatDateWithYear, 'en', 'Jan 8, 2027'],
  [formatDateWithYear, 'ko', '2027년 1월 8일'],
  [formatMonth, 'en', 'Jan'],
  [formatMonth, 'ko', '1월'],
] as const)(
  '%p writes 2027-01-08 in %s as %s',
  (formatter, language, expected) => {
    expect(formatter('2027-01-08', language)).toBe(expected);
  },
);

test('a candle of 2027-01-08 reads January 8 on a phone in New York', () => {
  expect(
    evaluateInDeviceZone('America/New_York', "formatDate('2027-01-08', 'en')"),
  ).toBe('Jan 8');
});

test.each([
  ['2027-01-08T15:42:00Z', 'NASDAQ', 'en', '10:42 AM ET'],
  ['2027-07-08T15:42:00Z', 'NYSE', 'en', '11:42 AM ET'],
  ['2027-01-08T15:42:00Z', 'AMEX', 'ko', '오전 10:42 ET'],
  ['2027-01-08T06:30:00Z', 'KOSPI', 'en', '3:30 PM KST'],
  ['2027-01-08T03:05:00Z', 'KOSDAQ', 'ko', '오후 12:05 KST'],
] as const)(
  'formats quote time %s on %s in %s as %s',
  (timestamp, market, language, expected) => {
    expect(formatQuoteTime(timestamp, market, language)).toBe(expected);
  },
);

test.each([
  ['en', 'Jan 8, 2027, 8:00 PM ET'],
  ['ko', '2027년 1월 8일 오후 8:00 ET'],
] as const)(
  "the absolute form in %s has the exchange's date",
  (language, expected) => {
    expect(
      formatQuoteDateTime('2027-01-09T01:00:00Z', 'NASDAQ', language),
    ).toBe(expected);
  },
);

test.each([
  ["formatQuoteTime('2027-01-08T15:42:00Z', 'CRYPTO', 'en')", '12:42 AM'],
  [
    "formatQuoteDateTime('2027-01-08T15:42:00Z', 'CRYPTO', 'en')",
    'Jan 9, 2027, 12:42 AM GMT+9',
  ],
])('on a phone in Seoul, %s is %s', (call, expected) => {
  expect(evaluateInDeviceZone('Asia/Seoul', call)).toBe(expected);
});

test.each([
  [-300, 'en', 'just now'],
  [59, 'ko', '방금 전'],
  [60, 'en', '1 minute ago'],
  [10_799, 'en', '2 hours ago'],
  [10_799, 'ko', '2시간 전'],
  [3 * 86_400 + 7_200, 'ko', '3일 전'],
] as const)(
  'formats an age of %d seconds in %s as %s',
  (ageSeconds, language, expected) => {
    expect(
      formatAge(
        new Date(NOW - ageSeconds * 1_000).toISOString(),
        NOW,
        language,
      ),
    ).toBe(expected);
  },
);
