import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useRef,
  type Ref,
  type RefObject,
} from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

import { PageScrollView } from './reveal/PageScrollView';

// With the default, a new first row would be inserted above the viewport.
const FIXED_SCROLL_OFFSET = { disabled: true };

const RowCountContext = createContext<RefObject<number>>({ current: 0 });

/**
 * FlashList looks up a row's index in its onLayout handler, and throws "not enough layouts" when the
 * event arrives after the list has shrunk below that index. This cell drops such an event.
 */
function ListCell({
  index,
  onLayout,
  ...viewProps
}: ViewProps & { index: number; ref?: Ref<View> }) {
  const rowCountRef = useContext(RowCountContext);

  function handleLayout(event: LayoutChangeEvent) {
    if (index < rowCountRef.current) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

/** The FlashList to use in a Page with isScrollable={false}. */
export function RecyclingList<Item>(
  listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }
) {
  const rowCount = listProps.data?.length ?? 0;
  const rowCountRef = useRef(rowCount);

  useLayoutEffect(() => {
    rowCountRef.current = rowCount;
  }, [rowCount]);

  return (
    <RowCountContext value={rowCountRef}>
      <FlashList
        maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
        renderScrollComponent={PageScrollView}
        scrollEventThrottle={16}
        CellRendererComponent={ListCell}
        {...listProps}
      />
    </RowCountContext>
  );
}
