import {test as baseTest, expect} from '@playwright/test';
import {ApiInterceptor} from './ApiInterceptor';
import {AppDriver} from './AppDriver';

export type AppOptions = {fontScale: number};

export const test = baseTest.extend<
  AppOptions & {app: AppDriver; api: ApiInterceptor}
>({
  fontScale: [1, {option: true}],
  app: async ({page, locale, fontScale}, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(
      new AppDriver(page, locale?.startsWith('ko') ? 'ko' : 'en', fontScale),
    );
    expect(pageErrors).toEqual([]);
  },
  api: async ({page}, provide) => {
    const api = new ApiInterceptor(page);
    await provide(api);
    await api.restoreRequests();
  },
});

export {expect};
