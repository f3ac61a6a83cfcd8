import { expect } from '@playwright/test';

const TIMEOUT_MS = 5000;

/** Runs in the page. Returns why the element is not wholly in view, or null. Never scrolls. */
export function findObstruction(element) {
  const TOLERANCE = 1;
  const bounds = element.getBoundingClientRect();
  const getBounds = (selector) => document.querySelector(selector).getBoundingClientRect();
  const getOverflow = ({ top, bottom, left, right }) =>
    Math.round(
      Math.max(top - bounds.top, bounds.bottom - bottom, left - bounds.left, bounds.right - right)
    );

  const isRendered = element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  if (!isRendered || bounds.width * bounds.height === 0) return 'not rendered';

  const screenOverflow = getOverflow({
    top: getBounds('#status-bar').bottom,
    bottom: getBounds('#keyboard, #home-bar').top,
    left: 0,
    right: innerWidth,
  });
  if (screenOverflow > TOLERANCE) return `outside the safe area by ${screenOverflow} px`;

  for (
    let parent = element.parentElement;
    parent !== document.body;
    parent = parent.parentElement
  ) {
    const overflow = getOverflow(parent.getBoundingClientRect());
    if (getComputedStyle(parent).overflowY !== 'visible' && overflow > TOLERANCE)
      return `clipped by ${overflow} px`;
  }

  // Hit testing skips an element that lets touches through, such as a toast.
  const hitTestStyle = document.head.appendChild(document.createElement('style'));
  hitTestStyle.textContent =
    '[role=alert]:not(#app), [data-hit-test]:not(#app) { pointer-events: auto !important }';
  element.toggleAttribute('data-hit-test', true);
  // The center, and the middle of each edge. Corners may be rounded.
  const { top, bottom, left, right } = bounds;
  const [centerX, centerY] = [(left + right) / 2, (top + bottom) / 2];
  // An input's own buttons, such as Clear, are drawn over it.
  const ownArea = element.matches('input') ? element.parentElement : element;
  const cover = [
    [centerX, centerY],
    [centerX, top + 2],
    [centerX, bottom - 2],
    [left + 2, centerY],
    [right - 2, centerY],
  ]
    .map(([x, y]) => document.elementFromPoint(x, y))
    .find((topElement) => !ownArea.contains(topElement));
  element.toggleAttribute('data-hit-test', false);
  hitTestStyle.remove();
  return cover ? `covered by "${cover.textContent.slice(0, 60)}"` : null;
}

/** Asserts that the element is wholly on screen, clear of the insets and keyboard, and uncovered. */
export function expectInView(locator, message = `${locator} is in view`) {
  return expect
    .poll(() => locator.evaluate(findObstruction), {
      message,
      intervals: [30],
      timeout: TIMEOUT_MS,
    })
    .toBeNull();
}
