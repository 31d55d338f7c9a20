import { act, renderHook } from '@testing-library/react-native';

import { useColumnWindow } from './useColumnWindow';

const CELL_WIDTH = 62;
const VISIBLE_COUNT = 5;
const LAYOUT = {
  windowWidth: 390,
  studentWidth: 140,
  minCellWidth: CELL_WIDTH,
  cellWidth: CELL_WIDTH,
  rowHeight: 50,
};

test.each([0, 9.9, 10, 47.5, 95])('renders few columns around columnIndex=%d', (columnIndex) => {
  const { result } = renderHook(() => useColumnWindow(LAYOUT));
  act(() => result.current[1](columnIndex * CELL_WIDTH));
  const [{ startIndex, endIndex }] = result.current;
  expect(startIndex).toBeLessThanOrEqual(columnIndex);
  expect(endIndex).toBeGreaterThan(columnIndex + VISIBLE_COUNT);
  expect(endIndex - startIndex).toBeLessThanOrEqual(35);
});

test('keeps the window during a short scroll, so that no row renders again', () => {
  const { result } = renderHook(() => useColumnWindow(LAYOUT));
  const [initialWindow, reportOffset] = result.current;
  act(() => reportOffset(3 * CELL_WIDTH));
  expect(result.current[0]).toBe(initialWindow);
});
