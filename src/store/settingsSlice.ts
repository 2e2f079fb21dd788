import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Currency, Language, Level} from '../api/types';

type LanguageSetting = 'system' | Language;
type AppearanceSetting = 'system' | 'light' | 'dark';
/** `system` follows the language: red in Korean, green in English. */
type RisingColorSetting = 'system' | 'green' | 'red';
/** `change` sorts by the size of the daily change, largest first. */
type WatchlistSort = 'added' | 'change';

export interface Settings {
  level: Level;
  onboarded: boolean;
  cashAmount: number | null;
  cashCurrency: Currency;
  language: LanguageSetting;
  appearance: AppearanceSetting;
  risingColor: RisingColorSetting;
  watchlistSort: WatchlistSort;
}

export const DEFAULT_SETTINGS: Settings = {
  level: 'beginner',
  onboarded: false,
  cashAmount: null,
  cashCurrency: 'USD',
  language: 'system',
  appearance: 'system',
  risingColor: 'system',
  watchlistSort: 'added',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    completeOnboarding(settings, action: PayloadAction<Level>): void {
      settings.level = action.payload;
      settings.onboarded = true;
    },
    setLevel(settings, action: PayloadAction<Level>): void {
      settings.level = action.payload;
    },
    setCashAmount(settings, action: PayloadAction<number | null>): void {
      settings.cashAmount = action.payload;
    },
    /** A different currency clears the amount, so that 5,000,000 won never becomes dollars. */
    setCashCurrency(settings, action: PayloadAction<Currency>): void {
      if (action.payload !== settings.cashCurrency) {
        settings.cashCurrency = action.payload;
        settings.cashAmount = null;
      }
    },
    setLanguage(settings, action: PayloadAction<LanguageSetting>): void {
      settings.language = action.payload;
    },
    setAppearance(settings, action: PayloadAction<AppearanceSetting>): void {
      settings.appearance = action.payload;
    },
    setRisingColor(settings, action: PayloadAction<RisingColorSetting>): void {
      settings.risingColor = action.payload;
    },
    setWatchlistSort(settings, action: PayloadAction<WatchlistSort>): void {
      settings.watchlistSort = action.payload;
    },
  },
});

export const {
  completeOnboarding,
  setAppearance,
  setCashAmount,
  setCashCurrency,
  setLanguage,
  setLevel,
  setRisingColor,
  setWatchlistSort,
} = settingsSlice.actions;
