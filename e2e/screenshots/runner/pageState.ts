import type { Page, Request } from 'playwright-core';
import { isApiUrl } from '../../support/Phone';
import { waitUntil } from '../../support/waitUntil';
import type { ScreenState } from '../types';

/** Longer than the query client's retry delay and the app's transitions. */
const QUIET_PERIOD_MS = 700;

function isBuildingDataUrl(url: URL): boolean {
  return isApiUrl(url) && url.pathname !== '/me';
}

/** Makes the page's data requests hang or fail, as `state` requires. */
export async function interceptRequests(
  page: Page,
  state: ScreenState,
): Promise<void> {
  if (state === 'loading') {
    await page.route(isBuildingDataUrl, () => undefined);
  }
  if (state === 'error') {
    await page.route(isBuildingDataUrl, route =>
      route.fulfill({ status: 500 }),
    );
  }
}

/** Returns a function that waits until `page` has had no request in flight for a short period. */
export function trackRequests(
  page: Page,
  state: ScreenState,
): () => Promise<unknown> {
  const pendingRequests = new Set<Request>();
  let lastActivityTime = Date.now();

  function finishRequest(request: Request) {
    pendingRequests.delete(request);
    lastActivityTime = Date.now();
  }

  if (state !== 'loading') {
    page.on('request', request => pendingRequests.add(request));
    page
      .on('requestfinished', finishRequest)
      .on('requestfailed', finishRequest);
  }

  return async () => {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    lastActivityTime = Date.now();
    return waitUntil(
      () =>
        pendingRequests.size === 0 &&
        Date.now() - lastActivityTime > QUIET_PERIOD_MS,
    );
  };
}

/** Imitates the OS text size setting, which scales fonts and line heights but not spacing. */
export async function scaleText(page: Page, scale: number): Promise<void> {
  await page.route('**/preview/styles.css', async route => {
    const response = await route.fetch();
    const css = (await response.text()).replace(
      /(font-size|line-height): ([\d.]+(?:px|rem))/g,
      `$1: calc($2 * ${scale})`,
    );
    await route.fulfill({ response, body: css });
  });
}
