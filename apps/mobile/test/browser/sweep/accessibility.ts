import { expect } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function findAxeViolations(tags) {
  const { violations } = await window.axe.run({ runOnly: tags, resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findSmallTargets() {
  const selector =
    'button, a, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=slider]';
  return [...document.querySelectorAll(selector)]
    .filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) &&
        Math.min(element.offsetWidth, element.offsetHeight) < 48
    )
    .map((element) => element.ariaLabel ?? element.outerHTML);
}

function findHorizontalOverflow() {
  const visibleElements = [...document.querySelectorAll('html, body *')].filter((element) =>
    element.checkVisibility({ visibilityProperty: true })
  );
  return visibleElements
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isClipped =
        element.matches('[dir=auto], [aria-label]') && (left < -1 || right > innerWidth + 1);
      const isScrollView =
        element.matches('html') || getComputedStyle(element).overflowY === 'auto';
      return isClipped || (isScrollView && element.scrollWidth > element.clientWidth + 1);
    })
    .map((element) => element.textContent.slice(0, 80));
}

export async function expectAccessible(page) {
  // Polling lets a sheet or toast finish its opening animation.
  await expect.poll(() => page.evaluate(findSmallTargets)).toEqual([]);
  await expect.poll(() => page.evaluate(findHorizontalOverflow)).toEqual([]);
  await expect.poll(() => page.evaluate(findAxeViolations, WCAG_TAGS)).toEqual([]);
}
