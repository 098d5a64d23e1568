import AxeBuilder from '@axe-core/playwright';

/** Waits until the page has stopped changing, so that nothing moves away from under a tap. */
export function settle(page) {
  return page.evaluate(async () => {
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    const isFading = () =>
      document.getAnimations().some(({ effect }) => effect.getTiming().iterations === 1);
    while (hasChanged || isFading()) {
      hasChanged = false;
      await new Promise(resolve => setTimeout(resolve, 150));
    }
    observer.disconnect();
  });
}

export async function axeViolations(page) {
  // Legacy mode skips the second page that axe otherwise opens to merge frames. The app has none.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
  );
}

/** Text and controls that stick out sideways, and controls too small for a thumb. */
export function layoutFaults(page) {
  return page.evaluate(() => {
    const scrollsSideways = element =>
      element &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    const controls = ['button', 'tab', 'radio', 'checkbox'].map(role => `[role="${role}"]`).join();

    return [...document.querySelectorAll(`[dir="auto"], input, ${controls}`)]
      .filter(element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .flatMap(element => {
        const { left, right, width, height } = element.getBoundingClientRect();
        const name = element.ariaLabel ?? element.textContent;
        if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(element))
          return `too wide: ${name}`;
        return element.matches(controls) && Math.min(width, height) < 43.5
          ? `too small: ${name}`
          : [];
      });
  });
}
