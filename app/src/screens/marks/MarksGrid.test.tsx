import type { Enrolment } from '@sopan/domain/courses/types';
import { DEFAULT_MARKS_VIEW } from '@sopan/domain/records/marksView';
import { scoreAssessment } from '@sopan/domain/scoring/assessmentScore';
import { buildAssessment, buildItem } from '@sopan/domain/testing/courseBuilders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { range, sumBy } from 'es-toolkit';
import { ScrollView, StyleSheet } from 'react-native';

import { renderWithProviders } from '../../../../tests/support/renderWithProviders';
import { MarksGrid } from './MarksGrid';
import { MarksRow } from './MarksRow';

const assessment = buildAssessment({ items: range(100).map((index) => buildItem(`q${index}`)) });
const row = {
  enrolment: { studentId: 'student1', name: 'Asha', rollNumber: 'R1' } as Enrolment,
  cells: {},
  pendingCellIds: new Set<string>(),
  score: scoreAssessment(assessment, {}),
};

function getLayout() {
  return screen.UNSAFE_getByType(MarksRow).props.layout;
}

function scrollToColumn(columnIndex: number) {
  const contentOffset = { x: columnIndex * getLayout().cellWidth, y: 0 };
  fireEvent.scroll(screen.UNSAFE_getAllByType(ScrollView)[0]!, { nativeEvent: { contentOffset } });
}

beforeEach(async () => {
  jest.useFakeTimers();
  renderWithProviders(
    <MarksGrid
      assessment={assessment}
      outcomes={[]}
      rows={[row]}
      selection={null}
      view={DEFAULT_MARKS_VIEW}
      onOpenStudent={() => undefined}
      onEditView={() => undefined}
    />,
  );
  await act(() => jest.runOnlyPendingTimersAsync());
});

test.each([0, 19, 99])('renders only the cells around columnIndex=%d', (columnIndex) => {
  scrollToColumn(columnIndex);
  expect(screen.getByLabelText(new RegExp(`^Asha, Q${columnIndex}:`))).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Asha, Q/).length).toBeLessThanOrEqual(40);
});

test('keeps a cell below its heading when earlier columns are not rendered', () => {
  scrollToColumn(60);
  const views = screen
    .UNSAFE_getByType(MarksRow)
    .findAll(({ type, props }) => typeof type === 'string' && Boolean(props.style));
  const cellIndex = views.indexOf(screen.getByLabelText(/^Asha, Q60:/));
  const cellLeft = sumBy(
    views.slice(0, cellIndex),
    ({ props }) => StyleSheet.flatten(props.style).width ?? 0,
  );
  const { studentWidth, cellWidth } = getLayout();
  expect(cellLeft).toBeCloseTo(studentWidth + 60 * cellWidth);
});
