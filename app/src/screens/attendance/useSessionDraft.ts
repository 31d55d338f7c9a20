import type { Course } from '@sopan/domain/courses/types';
import {
  findOverlappingSession,
  getNextPeriod,
  listDraftSessions,
  type SessionDraft,
} from '@sopan/domain/records/sessionDraft';
import {
  type AttendanceSession,
  formatGroup,
  formatSession,
  getSessionCellId,
  isInGroup,
  listGroups,
  listSessions,
  type SessionSummary,
  type StudentGroup,
} from '@sopan/domain/records/sessions';
import type { AttendanceValue } from '@sopan/domain/records/types';
import { useMemo, useState } from 'react';

import type { CourseStudent } from '../../hooks/useCourseData';
import { type CellChange, useSaveCells } from '../../hooks/useSaveCells';
import { useSession } from '../../hooks/useSession';

export interface SessionDraftOptions {
  course: Course;
  students: CourseStudent[];
  /** Null for a new session. */
  storedSession: AttendanceSession | null;
  initialGroup?: StudentGroup;
}

export interface AttendanceRow {
  student: CourseStudent;
  /** Null for a student who joined after the session. */
  value: AttendanceValue;
}

interface SessionDraftState {
  draft: SessionDraft;
  groups: StudentGroup[];
  rows: AttendanceRow[];
  overlappingSession: SessionSummary | undefined;
  isChanged: boolean;
  changeDraft: (fields: Partial<SessionDraft>) => void;
  setValues: (rows: AttendanceRow[], value: AttendanceValue) => void;
  /** Both resolve to false when the storage is full. */
  saveSession: () => Promise<boolean>;
  deleteSession: () => Promise<boolean>;
}

/** Leaves out the cells that already hold their value, so that they cannot overwrite a colleague's. */
function listChanges(session: AttendanceSession, rows: AttendanceRow[]): CellChange[] {
  const cellId = getSessionCellId(session);
  const cellLabel = `${formatSession(session)} · ${formatGroup(session.group)}`;
  return rows
    .filter(({ student, value }) => (student.cells[cellId]?.value ?? null) !== value)
    .map(({ student, value }) => ({ student, cellId, cellLabel, value }));
}

export function useSessionDraft(options: SessionDraftOptions): SessionDraftState {
  const { course, students, storedSession, initialGroup } = options;
  const { today } = useSession();
  const saveCells = useSaveCells(course);
  const [chosenFields, setChosenFields] = useState<Partial<SessionDraft>>({});
  const [chosenValueByStudentId, setChosenValues] = useState<Record<string, AttendanceValue>>({});
  // Both defaults are fixed at opening, so that midnight or a colleague's save cannot move them.
  const [openingDate] = useState(today);
  const sessions = useMemo(() => listSessions(students.map(({ cells }) => cells)), [students]);
  const [openingSessions] = useState(sessions);

  const groups = listGroups(students.map(({ enrolment }) => enrolment));
  const fields = {
    date: openingDate,
    group: initialGroup ?? groups[0] ?? { section: null, labBatch: null },
    periodCount: 1,
    ...storedSession,
    ...chosenFields,
  };
  const draft = {
    ...fields,
    period: fields.period ?? getNextPeriod(openingSessions, fields.date, fields.group),
  };
  const storedCellId = storedSession && getSessionCellId(storedSession);
  const isMoved = storedCellId !== null && storedCellId !== getSessionCellId(draft);

  const rows = students.flatMap((student): AttendanceRow[] => {
    const storedValue = (storedCellId && student.cells[storedCellId]?.value) as AttendanceValue;
    // A student who has changed section since then stays in the sessions that they attended.
    if (!storedValue && !isInGroup(student.enrolment, draft.group)) return [];
    const defaultValue = storedSession ? (storedValue ?? null) : 'present';
    return [
      { student, value: chosenValueByStudentId[student.enrolment.studentId] ?? defaultValue },
    ];
  });
  const deletions = storedSession
    ? listChanges(
        storedSession,
        rows.map(({ student }) => ({ student, value: null })),
      )
    : [];
  const changes = listDraftSessions(draft).flatMap((session) => listChanges(session, rows));

  return {
    draft,
    groups,
    rows,
    overlappingSession:
      storedSession && !isMoved
        ? undefined
        : findOverlappingSession(
            sessions.filter(({ cellId }) => cellId !== storedCellId),
            draft,
          ),
    isChanged: storedSession ? changes.length > 0 : rows.some(({ value }) => value === 'absent'),
    changeDraft: (newFields) => setChosenFields({ ...chosenFields, ...newFields }),
    setValues: (changedRows, value) =>
      setChosenValues((values) => ({
        ...values,
        ...Object.fromEntries(
          changedRows.map(({ student }) => [student.enrolment.studentId, value]),
        ),
      })),
    saveSession: () => saveCells(isMoved ? [...deletions, ...changes] : changes),
    deleteSession: () => saveCells(deletions),
  };
}
