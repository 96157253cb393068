import { routes, type RouteName } from '@liftkin/domain';
import type { Page, Route } from '@playwright/test';
import { asRefusal } from '../../../server/src/failures';
import { createLog } from '../../../server/src/log';

const { status, body } = asRefusal(new Error('A failure on purpose'), createLog('silent'));

/** Brings out a screen's loading and failed faces. Each returns a function that ends the trouble. */
export function troublesOf(page: Page) {
  async function intercept(
    name: RouteName,
    answer: (call: Route, ended: Promise<void>) => unknown,
  ) {
    const { method, path } = routes[name];
    const address = new RegExp(`:\\d+${path.replace(/:\w+/g, '[^/]+')}(\\?|$)`);

    let isOver = false;
    let end;
    const ended = new Promise<void>(resolve => (end = resolve));

    await page.route(address, call =>
      call.request().method() === method && !isOver ? answer(call, ended) : call.fallback(),
    );

    return () => {
      isOver = true;
      end();
    };
  }

  return {
    hold: (name: RouteName) => intercept(name, (call, ended) => ended.then(() => call.fallback())),
    fail: (name: RouteName) =>
      intercept(name, call => call.fulfill({ status, json: { error: body } })),
  };
}
