import {screen} from '@testing-library/react-native';

import {
  api,
  buildAsset,
  buildQuote,
  buildSource,
  getHeading,
  hasText,
  isLoading,
  pressButton,
  pressLink,
  renderApp,
  sendEvent,
} from '../../test';

async function openSource(url = 'https://news.example/outlook') {
  api.setAsset(buildQuote(), {sources: [buildSource({url})]});
  await renderApp({favorites: [buildAsset()]});
  await pressButton(/Apple/);
  await pressLink(/Example Wire/);
  return screen.queryByTestId('web-view');
}

test('is incognito, with no bridge, file access or second window', async () => {
  const {props} = await openSource();

  expect(props).toMatchObject({
    incognito: true,
    allowFileAccess: false,
    allowFileAccessFromFileURLs: false,
    allowUniversalAccessFromFileURLs: false,
    setSupportMultipleWindows: false,
  });
  expect(props.onMessage).toBeUndefined();
});

test('allows only http(s) on each navigation, and hands no URL to another app', async () => {
  const {props} = await openSource();
  const webUrls = ['http://other.example', 'https://other.example/a'];
  const otherUrls = ['file:///a', 'intent://a', 'tel:123', 'data:text/html,a'];

  const allowedUrls = [...webUrls, ...otherUrls].filter(url =>
    props.onShouldStartLoadWithRequest({url}),
  );

  expect(allowedUrls).toEqual(webUrls);
  expect(props.originWhitelist).toEqual(['*']);
});

test('never loads a source that is not http(s)', async () => {
  const webView = await openSource('file:///a');

  expect([webView, hasText('This page didn’t load')]).toEqual([null, true]);
});

test('its header follows the host through a redirect', async () => {
  const webView = await openSource();
  expect(getHeading('news.example')).toBeOnTheScreen();

  await sendEvent(webView, 'navigationStateChange', {
    url: 'https://other.example/a',
  });

  expect(getHeading('other.example')).toBeOnTheScreen();
});

test('shows a spinner until the page has loaded', async () => {
  const webView = await openSource();
  expect(isLoading()).toBe(true);

  await sendEvent(webView, 'load');

  expect(isLoading()).toBe(false);
});

test('a load failure can be retried', async () => {
  await sendEvent(await openSource(), 'error');
  expect(getHeading('This page didn’t load')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});
