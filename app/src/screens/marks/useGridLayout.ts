import type { AssessmentItem } from '@sopan/domain/courses/types';
import { clamp } from 'es-toolkit';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../../components/Text';

const ROW_HEIGHT = 50;
const MIN_CELL_WIDTH = 62;
const MAX_CELL_WIDTH = 104;
const CHARACTER_WIDTH = 8;
const STUDENT_COLUMN_SHARE = 0.36;

export interface GridLayout {
  windowWidth: number;
  studentWidth: number;
  /** Wide enough for the longest question label. */
  minCellWidth: number;
  /** The cells of a short paper stretch to fill the window. */
  cellWidth: number;
  rowHeight: number;
}

export function useGridLayout(items: AssessmentItem[]): GridLayout {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const itemCount = items.length;
  const headingLength = Math.max(
    ...items.map(({ label, maxMarks }) => `${label}/${maxMarks}`.length),
  );
  return useMemo(() => {
    const scale = clamp(fontScale, 1, MAX_FONT_SCALE);
    const studentWidth = Math.round(clamp(windowWidth * STUDENT_COLUMN_SHARE, 128, 220));
    const minCellWidth =
      scale * clamp(headingLength * CHARACTER_WIDTH, MIN_CELL_WIDTH, MAX_CELL_WIDTH);
    return {
      windowWidth,
      studentWidth,
      minCellWidth,
      cellWidth: Math.max(minCellWidth, (windowWidth - studentWidth) / itemCount),
      rowHeight: Math.round(ROW_HEIGHT * scale),
    };
  }, [windowWidth, fontScale, itemCount, headingLength]);
}
