import {URL} from 'node:url';

import fc from 'fast-check';

import {getWebHost} from '../../src/utils/webUrl';
import {PROPERTY_OPTIONS} from '../../test/builders/propertyTests';

test.each([
  ['https://news.example', 'news.example'],
  ['HTTP://News.Example:8080/a?b#c', 'news.example'],
  ['https://bank.example@other.example/', 'other.example'],
  ['https://a@bank.example@other.example/', 'other.example'],
  ['https://other.example\\@bank.example/', 'other.example'],
  ['https://other.example?@bank.example', 'other.example'],
])('the host of %s is %s', (url, host) => {
  expect(getWebHost(url)).toBe(host);
});

test.each([
  '',
  'news.example',
  'https://',
  'https:///path',
  'https://news .example',
  'https://news.example:port',
  'file:///a',
  'about:blank',
  'intent://https://news.example',
  'data:text/html,https://news.example',
])('"%s" has no web host', url => {
  expect(getWebHost(url)).toBeNull();
});

test('finds the host of any well-formed web URL', () => {
  const urlArbitrary = fc.webUrl({
    authoritySettings: {withUserInfo: true, withPort: true},
    withQueryParameters: true,
    withFragments: true,
  });

  fc.assert(
    fc.property(urlArbitrary, url => {
      expect(getWebHost(url)).toBe(new URL(url).hostname);
    }),
    PROPERTY_OPTIONS,
  );
});

test('never reports a host other than the one that a browser would load', () => {
  const urlArbitrary = fc
    .string({
      unit: fc.constantFrom('a', 'b.example', '@', ':', '/', '\\', '?', '#'),
    })
    .map(text => `https://${text}`);

  fc.assert(
    fc.property(urlArbitrary, url => {
      const host = getWebHost(url);
      fc.pre(host !== null);

      expect(host).toBe(new URL(url).hostname);
    }),
    PROPERTY_OPTIONS,
  );
});
