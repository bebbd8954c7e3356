import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useSession } from '../../hooks/useServices';

/**
 * Returns the list's ref, through which the notifications service learns which rows need no banner.
 * A row counts when its middle lies between the toolbar (`paddingTop`) and the tab bar (`paddingBottom`).
 */
export function useVisibleRowReport(
  conversationIds: readonly string[],
  paddingTop: number,
  paddingBottom: number,
) {
  const { setVisibleRowSource } = useSession().notifications;
  const listRef = useRef<FlashListRef<string>>(null);
  useEffect(() => {
    function isRowVisible(index: number): boolean {
      const list = listRef.current;
      const layout = list?.getLayout(index);
      if (!list || !layout) {
        return false;
      }
      const middleY =
        list.getFirstItemOffset() +
        layout.y +
        layout.height / 2 -
        list.getAbsoluteLastScrollOffset();
      return (
        middleY > paddingTop &&
        middleY < list.getWindowSize().height - paddingBottom
      );
    }
    setVisibleRowSource(() =>
      conversationIds.filter((_, index) => isRowVisible(index)),
    );
    return () => setVisibleRowSource(null);
  }, [conversationIds, paddingBottom, paddingTop, setVisibleRowSource]);
  return listRef;
}
