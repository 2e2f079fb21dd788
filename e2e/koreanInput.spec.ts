import type {CDPSession, Locator} from '@playwright/test';
import {expect, test} from './support/fixtures';

/** A Korean keyboard rewrites the syllable in composition on each keystroke, and commits it when the next one starts. */
type Keystroke = {committedText?: string; composingText: string};

const SAMSUNG_KEYSTROKES: Keystroke[] = [
  {composingText: 'ㅅ'},
  {composingText: '사'},
  {composingText: '삼'},
  {committedText: '삼', composingText: 'ㅅ'},
  {composingText: '서'},
  {composingText: '성'},
];

async function sendKeystroke(
  session: CDPSession,
  {committedText, composingText}: Keystroke,
) {
  if (committedText) {
    await session.send('Input.insertText', {text: committedText});
  }
  await session.send('Input.imeSetComposition', {
    text: composingText,
    selectionStart: composingText.length,
    selectionEnd: composingText.length,
  });
}

async function focusField(field: Locator) {
  await field.click();
  return field.page().context().newCDPSession(field.page());
}

test.use({locale: 'ko-KR'});

test('search keeps the composition and the match at every keystroke of 삼성', async ({
  app,
  page,
}) => {
  await app.launch();
  const session = await focusField(app.getSearchField());
  const expectedTexts = ['ㅅ', '사', '삼', '삼ㅅ', '삼서', '삼성'];

  for (const [index, keystroke] of SAMSUNG_KEYSTROKES.entries()) {
    const expectedText = expectedTexts[index]!;
    const responsePromise = page.waitForResponse(
      response =>
        new URL(response.url()).searchParams.get('q') === expectedText,
    );
    await sendKeystroke(session, keystroke);

    const {assets} = await (await responsePromise).json();
    expect(assets).toContainEqual(expect.objectContaining({symbol: '005930'}));
    await expect(
      page.getByRole('button', {name: '삼성전자, 005930'}),
    ).toBeVisible();
    await expect(app.getSearchField()).toHaveValue(expectedText);
  }
});

test('a result opens on the first tap while a syllable is in composition', async ({
  app,
  page,
}) => {
  await app.launch();
  const session = await focusField(app.getSearchField());
  for (const keystroke of SAMSUNG_KEYSTROKES) {
    await sendKeystroke(session, keystroke);
  }

  await page.getByRole('button', {name: '삼성전자, 005930'}).tap();

  await expect(page.getByTestId('decision')).toHaveText(app.t('decisions.buy'));
});

test('the cash field reads 500만 with its unit composed by keystrokes', async ({
  app,
  page,
}) => {
  await app.launch({settings: {cashCurrency: 'KRW'}});
  await app.selectTab('Settings');
  const field = page.getByRole('textbox');
  const session = await focusField(field);

  await field.pressSequentially('500');
  for (const composingText of ['ㅁ', '마', '만']) {
    await sendKeystroke(session, {composingText});
  }
  await field.blur();

  await expect(
    app.getText(app.t('settings.cashSaved', {amount: '5,000,000원'})),
  ).toBeVisible();
});
