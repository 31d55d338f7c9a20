import { useCallback, useMemo, useState } from 'react';

import type { GridLayout } from './useGridLayout';

/** The window moves in steps of this many columns, and keeps one step on either side. */
const BLOCK_COLUMN_COUNT = 10;

/** The columns to render, as the arguments of `slice`. */
export interface ColumnWindow {
  startIndex: number;
  endIndex: number;
}

/** Limits the native views of a paper with many questions. Report offsets to the function. */
export function useColumnWindow({
  windowWidth,
  studentWidth,
  cellWidth,
}: GridLayout): [ColumnWindow, (offset: number) => void] {
  const [blockIndex, setBlockIndex] = useState(0);
  const visibleCount = Math.ceil((windowWidth - studentWidth) / cellWidth);
  const columnWindow = useMemo(
    () => ({
      startIndex: Math.max(0, blockIndex - 1) * BLOCK_COLUMN_COUNT,
      endIndex: (blockIndex + 2) * BLOCK_COLUMN_COUNT + visibleCount,
    }),
    [blockIndex, visibleCount],
  );
  const reportOffset = useCallback(
    (offset: number) =>
      setBlockIndex(Math.max(0, Math.floor(offset / cellWidth / BLOCK_COLUMN_COUNT))),
    [cellWidth],
  );
  return [columnWindow, reportOffset];
}
