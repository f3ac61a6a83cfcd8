import type { RefObject } from 'react';
import type { HostInstance, ScrollView } from 'react-native';

import { getRevealOffset, type Span } from './getRevealOffset';

type Measurable = Pick<HostInstance, 'measureInWindow'>;

// The method is public, but missing from React Native's type declarations.
type ScrollViewHandle = ScrollView & { getInnerViewRef: () => Measurable | null };

export interface RevealTarget {
  elementRef: RefObject<Measurable | null>;
  /**
   * Every kind is revealed on request, and stays in view when the viewport shrinks. An input or an
   * error returns then even if she had scrolled away from it.
   */
  kind: 'content' | 'error' | 'input';
}

function measureSpan(element: Measurable | null): Promise<Span> {
  return new Promise((resolve) => {
    if (element) element.measureInWindow((_x, top, _width, height) => resolve({ top, height }));
    else resolve({ top: 0, height: 0 });
  });
}

/** Keeps the targets of one scroll view in view. */
export function createRevealController() {
  /** Maps each target to the batch in which it was last requested. */
  const targets = new Map<RevealTarget, number>();
  let mountedScrollView: ScrollViewHandle | null = null;
  let previousViewportHeight = 0;
  let nextBatch = 0;
  let isScheduled = false;
  /** True from a keystroke until the next press of a control. */
  let isTyping = false;

  /** The latest request ranks highest, except that only an error displaces the input she is typing in. */
  function getRank(kind: RevealTarget['kind'], batch: number): number {
    if (kind === 'content' && isTyping) return -1;
    return kind === 'input' ? batch - 0.5 : batch;
  }

  async function updateOffset() {
    const scrollView = mountedScrollView;
    const currentBatch = nextBatch++;
    isScheduled = false;
    if (!scrollView || targets.size === 0) return;

    const [viewport, content, ...measured] = await Promise.all([
      measureSpan(scrollView.getNativeScrollRef()),
      measureSpan(scrollView.getInnerViewRef()),
      ...Array.from(targets, async ([{ elementRef, kind }, batch]) => ({
        ...(await measureSpan(elementRef.current)),
        isRequested: batch === currentBatch,
        kind,
        rank: getRank(kind, batch),
      })),
    ]);
    const startOffset = viewport.top - content.top;
    const previousViewport = { top: startOffset, height: previousViewportHeight };
    const hasGrown = viewport.height > previousViewportHeight;
    previousViewportHeight = viewport.height;

    // When not all of them fit, the last one wins: the highest rank, and within it the topmost.
    const offset = measured
      .filter(({ height }) => height > 0)
      .map((span) => ({ ...span, top: span.top - content.top }))
      .filter(
        (span) =>
          span.isRequested ||
          (span.kind !== 'content' && !hasGrown) ||
          getRevealOffset(previousViewport, span) === startOffset
      )
      .sort((left, right) => left.rank - right.rank || right.top - left.top)
      .reduce((top, span) => getRevealOffset({ top, height: viewport.height }, span), startOffset);
    if (offset !== startOffset && scrollView === mountedScrollView)
      scrollView.scrollTo({ y: offset, animated: false });
  }

  // Waiting a frame also lets the native view take its new content size, which bounds the offset.
  function scheduleUpdate() {
    if (isScheduled || targets.size === 0) return;
    isScheduled = true;
    requestAnimationFrame(() => void updateOffset());
  }

  function revealTarget(target: RevealTarget) {
    if (target.kind === 'input') isTyping = true;
    targets.set(target, nextBatch);
    scheduleUpdate();
  }

  return {
    revealTarget,
    releaseTarget: (target: RevealTarget) => void targets.delete(target),
    handleContentPress: () => {
      isTyping = false;
    },
    // An error that she has scrolled away from would make Save seem dead.
    handleFooterPress: () => {
      isTyping = false;
      [...targets.keys()].filter(({ kind }) => kind === 'error').forEach(revealTarget);
    },
    handleResize: scheduleUpdate,
    setScrollView(instance: ScrollView | null) {
      mountedScrollView = instance as ScrollViewHandle | null;
    },
  };
}

export type RevealController = ReturnType<typeof createRevealController>;
