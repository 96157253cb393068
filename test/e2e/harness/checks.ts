import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** The browser's own lines about a request that was refused or cut. */
const NETWORK_LINE = /^(Failed to load resource|WebSocket connection to .* failed)/;

/** Gathers crashes, errors and warnings. The app logs a missing translation as an error. */
export function watchConsole(page: Page) {
  const problems: string[] = [];

  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !NETWORK_LINE.test(message.text())) problems.push(message.text());
  });

  return problems;
}

/** What is wrong with the screen, once whatever was sliding or fading in has arrived. */
export async function findProblems(page: Page) {
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .filter(animation => animation.playState === 'running')
      .every(animation => animation.effect.getTiming().iterations === Infinity),
  );

  return [...(await findAccessProblems(page)), ...(await findOverflow(page))];
}

async function findAccessProblems(page: Page) {
  // Legacy mode runs in the page itself, which spares opening a second one each time.
  const { violations } = await new AxeBuilder({ page })
    .options({ runOnly: WCAG_AA, resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();

  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 300)}\n${node.failureSummary}`),
  );
}

/** Text and controls that stick out of the screen's sides, other than in a row that scrolls. */
function findOverflow(page: Page) {
  return page.evaluate(() => {
    const holdsText = element =>
      [...element.childNodes].some(node => node.nodeType === node.TEXT_NODE);

    const isControl = element => element.matches('button, input, textarea, [tabindex="0"]');

    const scrollsSideways = element =>
      element !== null &&
      (['auto', 'scroll'].includes(window.getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement));

    function sticksOut(element) {
      const { left, right, width } = element.getBoundingClientRect();
      return width > 0 && (left < -1 || right > document.body.clientWidth + 1);
    }

    return [
      ...document.querySelectorAll('body *:not([aria-hidden="true"], [aria-hidden="true"] *)'),
    ]
      .filter(element => (holdsText(element) || isControl(element)) && sticksOut(element))
      .filter(element => window.getComputedStyle(element).display !== 'inline')
      .filter(element => !scrollsSideways(element))
      .map(element => `overflow: ${element.ariaLabel ?? element.textContent}`);
  });
}
