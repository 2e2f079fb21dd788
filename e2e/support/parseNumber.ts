/** Returns the first number in `text`: -1234.5 for "Change, −$1,234.50". */
export function parseNumber(text: string | null) {
  const match = text?.match(/(−?)[$₩]?(\d[\d,]*(?:\.\d+)?)/);
  if (!match) {
    throw new Error(`text contains no number: ${text}`);
  }
  const magnitude = Number(match[2]!.replaceAll(',', ''));
  return match[1] ? -magnitude : magnitude;
}
