import { useCallback, useMemo, useRef, useState } from 'react';

const SLACK = 2;

/**
 * Follows and jumps to the headings of a FlashList: those `items` with a `heading`. Give the list
 * `listProps`. `passed` is the last heading that has reached the top. `current` is the one to mark,
 * which after a jump is the one asked for, even if the list is too short to bring it up.
 */
export function useHeadings(items) {
  const list = useRef(null);
  const jump = useRef({ moving: null, index: 0, offset: 0 });
  const [passedId, setPassedId] = useState(null);
  const [askedId, setAskedId] = useState(null);
  const headings = useMemo(
    () => items.flatMap((item, index) => ('heading' in item ? [{ ...item, index }] : [])),
    [items],
  );

  const reset = useCallback(() => {
    setPassedId(null);
    setAskedId(null);
  }, []);

  const onScroll = useCallback(
    ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      if (!list.current) return;
      const offset = contentOffset.y;
      const top = offset - list.current.getFirstItemOffset() + SLACK;
      const reached = headings.findLast(({ index }) => list.current.getLayout(index)?.y <= top);
      setPassedId(offset > 0 ? reached?.id : null);

      const { moving, index, offset: before } = jump.current;
      jump.current.offset = offset;
      // Rows are measured as they arrive, which moves the end of the list without any touch.
      const atEnd = offset + layoutMeasurement.height >= contentSize.height - SLACK;
      const leaving = reached?.index > index || (offset < before && !atEnd);
      if (leaving && !moving) setAskedId(null);
    },
    [headings],
  );

  const listProps = useMemo(
    () => ({ ref: list, scrollEventThrottle: 16, onScroll, onLoad: reset }),
    [onScroll, reset],
  );

  const byId = (id) => headings.find((heading) => heading.id === id);

  async function jumpTo(id) {
    const { index } = byId(id);
    const mine = {};
    Object.assign(jump.current, { moving: mine, index });
    setAskedId(id);
    await list.current.scrollToIndex({ index, animated: false });
    if (jump.current.moving === mine) jump.current.moving = null;
  }

  const passed = byId(passedId);
  return { listProps, headings, passed, current: byId(askedId) ?? passed ?? headings[0], jumpTo };
}
