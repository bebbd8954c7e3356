import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch', 'tab'];
const MIN_TARGET_SIZE = 44;

/** Resolves after 6 frames without a DOM change, or after 120 frames on a screen that animates continuously. */
export function waitForStableScreen(page: Page) {
  return page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => {
      stableFrameCount = 0;
    });
    observer.observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    for (
      let frameIndex = 0;
      frameIndex < 120 && stableFrameCount < 6;
      frameIndex += 1
    ) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  });
}

async function mapColorSchemes<Result>(
  page: Page,
  action: (colorScheme: string) => Promise<Result>,
) {
  const wasDark = await page.evaluate(
    () => matchMedia('(prefers-color-scheme: dark)').matches,
  );
  const results: Result[] = [];
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await waitForStableScreen(page);
    results.push(await action(colorScheme));
  }
  await page.emulateMedia({ colorScheme: wasDark ? 'dark' : 'light' });
  await waitForStableScreen(page);
  return results;
}

/** Links within a sentence are exempt, as in WCAG. */
function listSmallTargets(page: Page) {
  return page
    .locator(CONTROL_ROLES.map(role => `[role=${role}]:visible`).join())
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(
            element =>
              !element.closest('[inert]') &&
              Math.min(element.offsetWidth, element.offsetHeight) < minSize,
          )
          .map(element => element.ariaLabel ?? element.textContent),
      MIN_TARGET_SIZE,
    );
}

/** Runs axe on the current screen in both colour schemes, and fails on a serious or critical violation or a small touch target. */
export async function expectAccessible(page: Page) {
  const descriptions = await mapColorSchemes(page, async colorScheme => {
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(
          node => `${colorScheme}: ${id}: ${node.html}\n${node.failureSummary}`,
        ),
      );
  });
  expect(descriptions.flat(), 'accessibility violations').toEqual([]);
  expect(await listSmallTargets(page), 'small touch targets').toEqual([]);
}
