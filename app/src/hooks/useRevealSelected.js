import { useEffect, useRef } from 'react';

const MARGIN = 56;

/** Keeps the chosen item of a sideways strip in view: `[ref for the ScrollView, onLayoutOf(key)]`. */
export function useRevealSelected(selectedKey) {
  const strip = useRef(null);
  const lefts = useRef(new Map());
  useEffect(() => {
    const left = lefts.current.get(selectedKey);
    if (left !== undefined) strip.current?.scrollTo({ x: Math.max(0, left - MARGIN) });
  }, [selectedKey]);
  const onLayoutOf = (key) => (event) => {
    const { x } = event.nativeEvent.layout;
    if (key === selectedKey && !lefts.current.has(key))
      strip.current?.scrollTo({ x: Math.max(0, x - MARGIN), animated: false });
    lefts.current.set(key, x);
  };
  return [strip, onLayoutOf];
}
