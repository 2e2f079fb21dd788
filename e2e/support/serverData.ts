import type {Page} from '@playwright/test';
import type {
  Market,
  MoverDirection,
  MoversResponse,
  Quote,
} from '../../src/api/types';

/** Reads the dev server directly, bypassing `ApiInterceptor`. */
export async function getQuote(page: Page, symbol: string): Promise<Quote> {
  const response = await page.request.get(`/api/quote/${symbol}`);
  return response.json();
}

export async function getMovers(
  page: Page,
  market: Market,
  direction: MoverDirection,
): Promise<Quote[]> {
  const response = await page.request.get('/api/movers', {
    params: {market, dir: direction},
  });
  const {movers}: MoversResponse = await response.json();
  return movers;
}
