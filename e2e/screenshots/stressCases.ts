import type {CandlesResponse, Quote, SearchResponse} from '../../src/api/types';
import type {ApiInterceptor} from '../support/ApiInterceptor';

export const LONG_NAMES = {
  name: 'Consolidated Intercontinental Infrastructure Partners 7.25% Series B Cumulative Preferred',
  nameKo:
    '컨솔리데이티드 인터컨티넨탈 인프라스트럭처 파트너스 시리즈 B 누적 우선주',
};

/** Scales the quote and candles of `symbol` so that its price is `price`. */
export async function scalePrices(
  api: ApiInterceptor,
  quote: Quote,
  price: number,
) {
  const factor = price / quote.price;
  await api.modifyResponses<Quote>(`/quote/${quote.symbol}`, () => ({
    ...quote,
    price,
    prevClose: quote.prevClose! * factor,
  }));
  await api.modifyResponses<CandlesResponse>(
    `/candles/${quote.symbol}`,
    body => ({
      ...body,
      candles: body.candles.map(candle => ({
        ...candle,
        close: candle.close * factor,
      })),
    }),
  );
}

/** Gives every search match and quote the long names. */
export async function lengthenNames(api: ApiInterceptor) {
  await api.modifyResponses<SearchResponse>('/search', body => ({
    ...body,
    assets: body.assets.map(asset => ({...asset, ...LONG_NAMES})),
  }));
  await api.modifyResponses<Quote>('/quote/', quote => ({
    ...quote,
    asset: {...quote.asset, ...LONG_NAMES},
  }));
}
