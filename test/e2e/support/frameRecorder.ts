import type { Page } from '@playwright/test';

/**
 * Inspects the page in every animation frame and after every DOM change. The returned function stops, and resolves
 * to each text that matched `pattern`, and each photo's URL, that was neither transparent nor beneath the privacy cover.
 */
export async function recordExposedContent(page: Page, pattern: RegExp) {
  const stopHandle = await page.evaluateHandle(textPattern => {
    const exposedContent = new Set<string>();
    function inspectPage() {
      if (document.querySelector('[data-testid="privacy-cover"]')) {
        return;
      }
      for (const image of document.images) {
        if (image.checkVisibility({ opacityProperty: true })) {
          exposedContent.add(image.src);
        }
      }
      const walker = document.createTreeWalker(
        document.body,
        NodeFilter.SHOW_TEXT,
      );
      while (walker.nextNode()) {
        const { textContent, parentElement } = walker.currentNode;
        if (
          textPattern.test(textContent!) &&
          parentElement!.checkVisibility({ opacityProperty: true })
        ) {
          exposedContent.add(textContent!);
        }
      }
    }
    const observer = new MutationObserver(inspectPage);
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    let frameId = requestAnimationFrame(function inspectFrame() {
      inspectPage();
      frameId = requestAnimationFrame(inspectFrame);
    });
    return () => {
      inspectPage();
      observer.disconnect();
      cancelAnimationFrame(frameId);
      return [...exposedContent];
    };
  }, pattern);
  return () => stopHandle.evaluate(stopRecording => stopRecording());
}
