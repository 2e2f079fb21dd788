import {
  completeOnboarding,
  selectSettings,
  setAppearance,
  setCashAmount,
  setCashCurrency,
  setLanguage,
  setLevel,
  setRisingColor,
  setWatchlistSort,
} from '../../src/store';
import {buildStore} from '../../test/builders';

test('a fresh install is not onboarded and follows the system', async () => {
  const store = await buildStore();

  expect(selectSettings(store.getState())).toMatchObject({
    onboarded: false,
    cashAmount: null,
    language: 'system',
    appearance: 'system',
    risingColor: 'system',
  });
});

test.each([
  [completeOnboarding('expert'), {level: 'expert', onboarded: true}],
  [setLevel('intermediate'), {level: 'intermediate'}],
  [setCashAmount(2_500.5), {cashAmount: 2_500.5}],
  [setLanguage('ko'), {language: 'ko'}],
  [setAppearance('dark'), {appearance: 'dark'}],
  [setRisingColor('red'), {risingColor: 'red'}],
  [setWatchlistSort('change'), {watchlistSort: 'change'}],
])('%j sets %j and nothing else', async (action, expected) => {
  const store = await buildStore();
  const initialSettings = selectSettings(store.getState());

  store.dispatch(action);

  expect(selectSettings(store.getState())).toEqual({
    ...initialSettings,
    ...expected,
  });
});

test.each([
  ['KRW', null],
  ['USD', 100],
] as const)(
  'choosing %s with 100 dollars set leaves the amount %s',
  async (cashCurrency, cashAmount) => {
    const store = await buildStore();
    store.dispatch(setCashAmount(100));

    store.dispatch(setCashCurrency(cashCurrency));

    expect(selectSettings(store.getState())).toMatchObject({
      cashCurrency,
      cashAmount,
    });
  },
);
