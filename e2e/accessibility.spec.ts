import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {expect, test} from './support/fixtures';
import {MAIN_SCREENS} from './support/mainScreens';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TARGET_SIZE = 44;
/** Earlier screens and closed swipe actions stay in the document under this attribute. */
const HIDDEN = '[aria-hidden="true"], [aria-hidden="true"] *';
const CONTROLS =
  'input, [role="button"], [role="link"], [role="radio"], [role="tab"]';
/** These links reach the minimum size through `hitSlop`, which has no box in a browser. */
const CITATIONS = '[data-testid="summary"] *';

async function findViolations(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => `${id}: ${html}\n${failureSummary}`),
  );
}

function measureTargets(page: Page) {
  return page
    .locator(`:is(${CONTROLS}):not(${HIDDEN}, ${CITATIONS})`)
    .filter({visible: true})
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(element => ({
        name: element.ariaLabel ?? element.textContent,
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
    );
}

/** Returns the text of each element that crosses a side of the window, outside rows that scroll sideways. */
function findOverflowingContent(page: Page) {
  return page
    .locator(`:is(${CONTROLS}, [dir="auto"], [role="img"]):not(${HIDDEN})`)
    .filter({visible: true})
    .evaluateAll(elements => {
      const isInHorizontalScrollView = (element: Element | null): boolean =>
        element !== null &&
        (getComputedStyle(element).overflowX === 'auto' ||
          isInHorizontalScrollView(element.parentElement));
      return elements
        .filter(element => {
          const {left, right} = element.getBoundingClientRect();
          return left < 0 || right > window.innerWidth;
        })
        .filter(element => !isInHorizontalScrollView(element))
        .map(element => element.ariaLabel ?? element.textContent);
    });
}

// Without entry animations, cards have their final color and position when they appear.
test.use({reducedMotion: 'reduce'});

for (const [screenName, openScreen] of Object.entries(MAIN_SCREENS)) {
  test.describe(screenName, () => {
    for (const colorScheme of ['light', 'dark'] as const) {
      test(`has no WCAG violation in ${colorScheme} mode`, async ({
        app,
        page,
      }) => {
        await page.emulateMedia({colorScheme});
        await openScreen(app);

        expect(await findViolations(page)).toEqual([]);
      });
    }

    test.describe('at 320 points', () => {
      test.use({viewport: {width: 320, height: 640}});

      test('has no target under 44 points', async ({app, page}) => {
        await openScreen(app);

        const targets = await measureTargets(page);

        expect(targets).not.toEqual([]);
        expect(targets.filter(({size}) => size < MIN_TARGET_SIZE)).toEqual([]);
      });

      test('has no horizontal overflow', async ({app, page}) => {
        await openScreen(app);

        expect(await findOverflowingContent(page)).toEqual([]);
      });
    });
  });
}
