import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';
import {getSharedImage} from './support/locators';
import {MAIN_SCREENS} from './support/mainScreens';

async function visitMainScreensAndShare(app: AppDriver) {
  test.slow();
  for (const openScreen of Object.values(MAIN_SCREENS)) {
    await openScreen(app);
  }
  await app.selectTab('Verdict');
  await app.openVerdict('AAPL');
  await app.pressButton('Share');
  await getSharedImage(app.page).waitFor();
}

test('the app sends no request to another host', async ({
  app,
  baseURL,
  context,
}) => {
  const origins = new Set<string>();
  context.on('request', request => origins.add(new URL(request.url()).origin));

  await visitMainScreensAndShare(app);

  expect([...origins]).toEqual([baseURL]);
});

test('the app logs no console error', async ({app, page}) => {
  const errors: string[] = [];
  page.on('console', message => {
    const {url} = message.location();
    // The browser requests a favicon for the JSON page on which storage is seeded.
    if (message.type() === 'error' && !url.endsWith('/favicon.ico')) {
      errors.push(`${message.text()} (${url})`);
    }
  });

  await visitMainScreensAndShare(app);

  expect(errors).toEqual([]);
});
