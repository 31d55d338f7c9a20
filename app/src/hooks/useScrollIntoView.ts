import { clamp } from 'es-toolkit';
import { useCallback, useEffect, useRef } from 'react';

interface ScrollIntoViewOptions {
  /** The span to keep visible, in content coordinates; null when nothing is selected. */
  start: number | null;
  length: number;
  /** 0 until it has been measured. */
  viewportLength: number;
  /** Must keep its identity. */
  scrollTo: (offset: number) => void;
}

/** Scrolls as little as shows the span and a part of its neighbours. Report offsets to the result. */
export function useScrollIntoView(options: ScrollIntoViewOptions): (offset: number) => void {
  const { start, length, viewportLength, scrollTo } = options;
  const currentOffset = useRef(0);
  useEffect(() => {
    if (start === null || viewportLength <= 0) return;
    const margin = clamp((viewportLength - length) / 2, 0, length);
    const minOffset = start + length + margin - viewportLength;
    const offset = Math.max(0, clamp(currentOffset.current, minOffset, start - margin));
    if (offset !== currentOffset.current) scrollTo(offset);
  }, [start, length, viewportLength, scrollTo]);
  return useCallback((offset) => {
    currentOffset.current = offset;
  }, []);
}
