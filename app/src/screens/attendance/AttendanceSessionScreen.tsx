import { parseSessionCellId } from '@sopan/domain/records/sessions';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { PendingState } from '../../components/ReadStates';
import { Screen } from '../../components/Screen';
import { combineResults } from '../../hooks/readResult';
import { useCourse, useCourseStudents } from '../../hooks/useCourseData';
import type { RouteProps } from '../../navigation/types';
import { NO_STUDENTS_STATE } from '../marks/emptyStates';
import { SessionEditor } from './SessionEditor';

export function AttendanceSessionScreen({ route }: RouteProps<'AttendanceSession'>): ReactElement {
  const { courseId, cellId, group } = route.params;
  const result = combineResults({
    course: useCourse(courseId),
    students: useCourseStudents(courseId),
  });
  if (result.status === 'ready' && result.data.students.length > 0) {
    const storedSession = cellId ? parseSessionCellId(cellId) : null;
    return (
      <SessionEditor
        key={cellId}
        {...result.data}
        storedSession={storedSession}
        initialGroup={group}
      />
    );
  }
  return (
    <Screen title="Attendance">
      {result.status === 'ready' ? (
        <EmptyState {...NO_STUDENTS_STATE} />
      ) : (
        <PendingState status={result.status} />
      )}
    </Screen>
  );
}
