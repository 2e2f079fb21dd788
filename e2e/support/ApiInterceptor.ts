import type {Page, Route} from '@playwright/test';
import type {ErrorCode} from '../../src/api/types';

/** Changes what the dev server's replies look like to the app. `path` is a prefix such as `/quote/AAPL`. */
export class ApiInterceptor {
  private readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async modifyResponses<Body>(path: string, modifyBody: (body: Body) => Body) {
    await this.intercept(path, async route => {
      const response = await route.fetch();
      await route.fulfill({json: modifyBody(await response.json())});
    });
  }

  async failRequests(
    path: string,
    status = 503,
    code: ErrorCode = 'upstream_unavailable',
  ) {
    await this.intercept(path, route =>
      route.fulfill({
        status,
        json: {code, message: `injected failure of ${path}`},
      }),
    );
  }

  /** Leaves the requests unanswered. */
  async suspendRequests(path: string) {
    await this.intercept(path, () => {});
  }

  /** Puts the browser offline, with its HTTP cache out of reach too. */
  async disconnect() {
    await this.intercept('/', route => route.abort('internetdisconnected'));
    await this.page.context().setOffline(true);
    // NetInfo listens to this event, which Chromium does not always send when it emulates being offline.
    await this.page.evaluate(
      "navigator.connection.dispatchEvent(new Event('change'))",
    );
  }

  async restoreRequests() {
    await this.page.unrouteAll({behavior: 'ignoreErrors'});
  }

  private async intercept(
    path: string,
    handleRoute: (route: Route) => unknown,
  ) {
    await this.page.route(
      ({pathname, search}) => `${pathname}${search}`.startsWith(`/api${path}`),
      handleRoute,
    );
  }
}
