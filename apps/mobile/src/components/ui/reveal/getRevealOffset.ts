/** Left below a revealed element, when there is room. */
const TRAILING_MARGIN = 16;
/** Left above an element that is scrolled back to, to show the control or label before it. */
const LEADING_MARGIN = 160;

export interface Span {
  top: number;
  height: number;
}

/**
 * Returns the scroll offset that shows target whole, or its start if it is taller than viewport.
 * Both spans are in content coordinates, so viewport.top is the current offset.
 */
export function getRevealOffset(viewport: Span, target: Span): number {
  const spareHeight = Math.max(0, viewport.height - target.height);
  const distance = target.top - viewport.top;
  if (distance >= 0 && distance <= spareHeight) return viewport.top;

  const maxDistance = spareHeight - Math.min(TRAILING_MARGIN, spareHeight / 2);
  return Math.max(
    0,
    target.top - (distance < 0 ? Math.min(LEADING_MARGIN, maxDistance) : maxDistance)
  );
}
