import type {Page} from '@playwright/test';

/** Matches a figure by the first part of its accessible name, such as `Trend` in "Trend, 70 / 100". */
export function getFigure(page: Page, label: string) {
  return page.getByRole('button', {name: new RegExp(`^${label}, `)});
}

export function getWatchlistRows(page: Page) {
  return page.getByTestId('favorite-list').getByTestId(/^favorite-/);
}

export function getWatchlistRow(page: Page, symbol: string) {
  return page.getByTestId('favorite-list').getByTestId(`favorite-${symbol}`);
}

export function getSharedImage(page: Page) {
  return page.getByRole('dialog', {name: 'Share sheet'}).getByRole('img');
}
