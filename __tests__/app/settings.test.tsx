import {screen} from '@testing-library/react-native';

import {version} from '../../package.json';
import {setCashAmount, setCashCurrency} from '../../src/store';
import {
  api,
  buildAsset,
  buildMacroResponse,
  device,
  getAlerts,
  getHeading,
  hasText,
  launchApp,
  openTab,
  openVerdict,
  pressButton,
  renderApp,
  restartApp,
  searchFor,
  selectOption,
  sendEvent,
} from '../../test';

async function showSettings(savedState) {
  await renderApp(savedState);
  await openTab('Settings');
}

async function choosePreference(title, option) {
  await pressButton(new RegExp(`^${title}`));
  await selectOption(option);
}

test('the level picked at first launch is kept, and the picker does not return', async () => {
  await launchApp();
  await selectOption(/^Expert/);
  await pressButton('Start');

  await restartApp();
  await openTab('Settings');

  expect(screen.getByRole('radio', {name: 'Expert'})).toBeChecked();
});

test('shows the delay notice, privacy, disclaimer and version', async () => {
  await showSettings();

  const texts = [
    /up to 15 minutes delayed/,
    'What our server sees',
    /This is not investment advice/,
    `Stock Advisor ${version}`,
  ];
  expect(texts.filter(hasText)).toEqual(texts);
});

test('opens "How verdicts work"', async () => {
  await showSettings();

  await pressButton('How verdicts work');

  expect(getHeading('The four checks')).toBeOnTheScreen();
});

test('clears the recent searches', async () => {
  await showSettings({recentSearches: [buildAsset()]});

  await pressButton('Clear recent searches');
  await openTab('Verdict');

  expect(hasText('Apple')).toBe(false);
});

describe('cash', () => {
  function getField() {
    return screen.getByLabelText('Investable cash');
  }

  async function typeCash(text) {
    for (let length = 1; length <= text.length; length += 1) {
      await sendEvent(getField(), 'changeText', text.slice(0, length));
    }
  }

  async function enterCash(text) {
    await typeCash(text);
    await sendEvent(getField(), 'blur');
  }

  test.each([
    {text: '1,000,000', currency: 'KRW', amount: '₩1,000,000'},
    {text: '500만', currency: 'KRW', amount: '₩5,000,000'},
    {text: '５０００', currency: 'KRW', amount: '₩5,000'},
    {text: '$2,500.50', currency: 'USD', amount: '$2,500.50'},
  ])('"$text" is echoed as $amount', async ({text, currency, amount}) => {
    await showSettings({actions: [setCashCurrency(currency)]});

    await enterCash(text);

    expect(hasText(`Saved: ${amount}`)).toBe(true);
    expect(getField()).toHaveDisplayValue(amount);
  });

  test.each([
    {text: '0,50', message: /^The commas or dots are unclear/},
    {text: '1.000.000', message: /^The commas or dots are unclear/},
    {text: '-1', message: /^Enter an amount above zero/},
    {text: '1e9', message: /^That isn’t an amount/},
  ])(
    '"$text" names the cause and keeps the saved amount',
    async ({text, message}) => {
      await showSettings({actions: [setCashAmount(700)]});

      await enterCash(text);

      expect(getAlerts()).toEqual([expect.stringMatching(message)]);
      expect(hasText('Still saved: $700')).toBe(true);
    },
  );

  test('an unfinished amount shows no error while typing', async () => {
    await showSettings();

    await typeCash('1,0');

    expect(getAlerts()).toEqual([]);
  });

  test('an amount is saved even when the app ends before the field loses focus', async () => {
    await showSettings();
    await typeCash('900');

    await restartApp();
    await openTab('Settings');

    expect(getField()).toHaveDisplayValue('$900');
  });

  test('changing the currency clears the amount', async () => {
    await showSettings({actions: [setCashAmount(700)]});

    await selectOption('KRW');

    expect(getField()).toHaveDisplayValue('');
  });
});

describe('language', () => {
  test('choosing Korean translates the open screen and later requests', async () => {
    await showSettings();

    await choosePreference('Language', '한국어');
    expect(getHeading('설정')).toBeOnTheScreen();
    await openTab('진단');
    await searchFor('애플');

    expect(api.getRequests('/search')).toEqual(['/search?q=애플&language=ko']);
  });

  test('a Korean phone starts in Korean, with cash in won', async () => {
    device.language = 'ko';
    await launchApp();

    await pressButton('시작하기');
    await openTab('설정');

    expect(screen.getByRole('radio', {name: 'KRW'})).toBeChecked();
  });

  test('Korean counts of one stay Korean without Intl.PluralRules, as on Hermes', async () => {
    const {PluralRules} = Intl;
    delete Intl.PluralRules;
    device.language = 'ko';
    api.macro = buildMacroResponse({vix: 30});

    try {
      await renderApp({actions: [setCashAmount(3_000)]});
      await openVerdict();
    } finally {
      Intl.PluralRules = PluralRules;
    }

    expect([hasText('경고 1개'), hasText(/약 1주$/)]).toEqual([true, true]);
  });
});

describe('appearance', () => {
  const TEXT_COLORS = {light: '#16332A', dark: '#EAF3EE'};

  test.each([
    {system: 'dark', option: 'System', expected: 'dark'},
    {system: 'dark', option: 'Light', expected: 'light'},
    {system: 'light', option: 'Dark', expected: 'dark'},
  ])(
    '$option on a $system phone is $expected',
    async ({system, option, expected}) => {
      device.colorScheme = system;
      await showSettings();

      await choosePreference('Appearance', option);

      expect(getHeading('Settings')).toHaveStyle({
        color: TEXT_COLORS[expected],
      });
    },
  );
});

describe('the color of a rising price', () => {
  const GREEN = '#08774A';
  const RED = '#C82A37';

  test.each([
    {language: 'en', color: GREEN},
    {language: 'ko', color: RED},
  ])('is $color by default in $language', async ({language, color}) => {
    device.language = language;

    await renderApp({favorites: [buildAsset()]});

    expect(screen.getByText('+1.24%')).toHaveStyle({color});
  });

  test('can be red in English', async () => {
    await showSettings({favorites: [buildAsset()]});

    await choosePreference('Rising prices', 'Red');
    await openTab('Verdict');

    expect(screen.getByText('+1.24%')).toHaveStyle({color: RED});
  });
});
