import { useCallback, useMemo, useRef, useState } from 'react';

const SLACK = 2;

/**
 * Follows and jumps to the headings of a FlashList: those `items` with a `heading`. Give the list
 * `listProps`. `passed` is the last heading that has reached the top. `current` is the one to mark,
 * which after a jump is the one asked for, even if the list is too short to bring it up.
 */
export function useHeadings(items) {
  const list = useRef(null);
  const jump = useRef({ moving: null, offset: 0 });
  const [passedId, setPassedId] = useState(null);
  const [askedId, setAskedId] = useState(null);
  const headings = useMemo(
    () => items.flatMap((item, index) => ('heading' in item ? [{ ...item, index }] : [])),
    [items],
  );

  const follow = useCallback(
    (offset) => {
      if (!list.current) return;
      const top = offset - list.current.getFirstItemOffset() + SLACK;
      const reached = ({ index }) => list.current.getLayout(index)?.y <= top;
      setPassedId(offset > 0 ? headings.findLast(reached)?.id : null);
      if (jump.current.moving) jump.current.offset = offset;
      else if (Math.abs(offset - jump.current.offset) > SLACK) setAskedId(null);
    },
    [headings],
  );

  const listProps = useMemo(
    () => ({
      ref: list,
      scrollEventThrottle: 16,
      onScroll: (event) => follow(event.nativeEvent.contentOffset.y),
      onLoad: () => follow(0),
    }),
    [follow],
  );

  const byId = (id) => headings.find((heading) => heading.id === id);

  async function jumpTo(id) {
    const { index } = byId(id);
    const mine = {};
    jump.current.moving = mine;
    setAskedId(id);
    await list.current.scrollToIndex({ index });
    if (jump.current.moving === mine) jump.current.moving = null;
  }

  const passed = byId(passedId);
  return { listProps, headings, passed, current: byId(askedId) ?? passed ?? headings[0], jumpTo };
}
