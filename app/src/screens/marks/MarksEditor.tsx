import type { Assessment, Course, CourseOutcome, CourseRoster } from '@sopan/domain/courses/types';
import { getPercentage } from '@sopan/domain/numbers';
import type { Direction } from '@sopan/domain/records/marksEntry';
import { DEFAULT_MARKS_VIEW, isRowEntered, type MarksView } from '@sopan/domain/records/marksView';
import { isInGroup, listGroups } from '@sopan/domain/records/sessions';
import { type ReactElement, useCallback, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen, ScrollBody } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { type CourseStudent, useReadOnlyReason } from '../../hooks/useCourseData';
import { NO_MATCH_STATE } from './emptyStates';
import { Keypad } from './Keypad';
import { MarksBanner } from './MarksBanner';
import { MarksGrid } from './MarksGrid';
import { MarksMenu } from './MarksMenu';
import { MarksViewSheet } from './MarksViewSheet';
import { StudentMarksView } from './StudentMarksView';
import { getStartPosition, useMarksEntry } from './useMarksEntry';
import { type ScoredStudent, useMarksRows } from './useMarksRows';

interface MarksEditorProps {
  course: Course;
  outcomes: CourseOutcome[];
  assessment: Assessment;
  roster: CourseRoster;
  students: CourseStudent[];
}

export function MarksEditor(props: MarksEditorProps): ReactElement {
  const { course, outcomes, assessment, roster, students } = props;
  const courseReason = useReadOnlyReason(course);
  const readOnlyReason = assessment.isLocked ? 'locked' : courseReason;
  const isEditable = readOnlyReason === null;
  const [isSearching, setIsSearching] = useState(false);
  const [isViewSheetOpen, setIsViewSheetOpen] = useState(false);
  const [gridDirection, setGridDirection] = useState<Direction>('across');
  /** Null shows the grid. */
  const [openStudentId, setOpenStudentId] = useState<string | null>(null);
  const direction = openStudentId ? 'across' : gridDirection;

  const rows = useMarksRows(roster, students, assessment);
  const { view, visibleRows } = rows;
  const entry = useMarksEntry({ course, assessment, rows, direction, isEditable });
  const { selection, onSelect } = entry;
  if (openStudentId && selection && selection.studentId !== openStudentId) {
    setOpenStudentId(selection.studentId);
  }

  const openStudent = useCallback(
    (row: ScoredStudent) => {
      setOpenStudentId(row.enrolment.studentId);
      onSelect(getStartPosition(row, assessment));
    },
    [assessment, onSelect],
  );
  function changeView(fields: Partial<MarksView>): void {
    rows.changeView(fields);
    onSelect(null);
    setOpenStudentId(null);
  }
  function toggleSearch(): void {
    setIsSearching(!isSearching);
    changeView({ searchText: '' });
  }

  const groupRows = [...rows.rowByStudentId.values()].filter(
    ({ enrolment }) => !view.group || isInGroup(enrolment, view.group),
  );
  const enteredCount = groupRows.filter(({ score }) => isRowEntered(score)).length;
  const selectedRow = selection && rows.rowByStudentId.get(selection.studentId);
  const selectedItem = assessment.items.find(({ id }) => id === selection?.itemId);
  const openIndex = visibleRows.findIndex(({ enrolment }) => enrolment.studentId === openStudentId);
  const contentProps = {
    assessment,
    outcomes,
    rows: visibleRows,
    selection,
    onSelect: isEditable ? onSelect : undefined,
    onOpenStudent: openStudent,
  };
  const startRow = selectedRow ?? visibleRows[0];

  function renderContent(): ReactElement {
    if (openIndex >= 0) return <StudentMarksView {...contentProps} rowIndex={openIndex} />;
    if (visibleRows.length > 0) {
      // The key starts each new order or filter at its first row.
      return (
        <MarksGrid
          key={JSON.stringify(view)}
          {...contentProps}
          view={view}
          onEditView={() => setIsViewSheetOpen(true)}
        />
      );
    }
    return (
      <ScrollBody>
        <EmptyState
          {...NO_MATCH_STATE}
          action={{ label: 'Show everyone', onPress: () => changeView(DEFAULT_MARKS_VIEW) }}
        />
      </ScrollBody>
    );
  }

  return (
    <Screen
      isSurface
      isScrollable={false}
      title={assessment.name}
      subtitle={`${course.code} · ${enteredCount} of ${groupRows.length} entered`}
      actions={
        <>
          {openStudentId ? (
            <IconButton
              icon="grid-outline"
              label="Show the grid"
              onPress={() => setOpenStudentId(null)}
            />
          ) : (
            <IconButton
              icon={isSearching ? 'close' : 'search-outline'}
              label={isSearching ? 'Close search' : 'Search students'}
              onPress={toggleSearch}
            />
          )}
          <MarksMenu
            courseId={course.id}
            assessment={assessment}
            isEditable={isEditable}
            onEditView={() => setIsViewSheetOpen(true)}
            onOpenStudent={!openStudentId && startRow ? () => openStudent(startRow) : undefined}
            onUndo={entry.canUndo ? entry.onUndo : undefined}
          />
        </>
      }
      toolbar={
        isSearching && (
          <SearchField
            autoFocus
            value={view.searchText}
            onChangeText={(searchText) => changeView({ searchText })}
            placeholder="Name or roll number"
          />
        )
      }
      banner={<MarksBanner courseId={course.id} readOnlyReason={readOnlyReason} />}
    >
      <ProgressBar height={3} valuePct={getPercentage(enteredCount, groupRows.length)} />
      {renderContent()}
      {selection && selectedRow && selectedItem && (
        <Keypad
          studentName={selectedRow.enrolment.name}
          item={selectedItem}
          errorMessage={selection.errorMessage}
          direction={direction}
          onChangeDirection={openStudentId ? undefined : setGridDirection}
          onKey={entry.onKey}
          onUndo={entry.canUndo ? entry.onUndo : undefined}
          onHide={() => onSelect(null)}
        />
      )}
      {isViewSheetOpen && (
        <MarksViewSheet
          view={view}
          groups={listGroups(students.map(({ enrolment }) => enrolment))}
          visibleCount={visibleRows.length}
          onChange={changeView}
          onClose={() => setIsViewSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
