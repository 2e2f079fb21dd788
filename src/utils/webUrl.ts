// React Native's URL class is partial, and accepts strings that are not URLs.
const WEB_URL_PATTERN =
  /^https?:\/\/(?:[^/\\?#]*@)?([^/\\?#:@\s]+)(?::\d*)?(?:[/\\?#]|$)/i;

/** Returns the lower-case host of an http(s) `url`, or null for any other scheme or a malformed one. */
export function getWebHost(url: string): string | null {
  return WEB_URL_PATTERN.exec(url)?.[1]?.toLowerCase() ?? null;
}
