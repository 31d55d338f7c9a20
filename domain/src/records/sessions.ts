import { attempt, compact, uniqBy } from 'es-toolkit';

import type { Enrolment } from '../courses/types';
import { type CalendarDate, formatDate, isCalendarDate } from '../dates';
import { compareNaturally } from '../text';
import { type CellsById, SESSION_CELL_PREFIX } from './types';

/** A section, or one of its lab batches. A course without sections has one group of two nulls. */
export interface StudentGroup {
  section: string | null;
  labBatch: string | null;
}

export interface AttendanceSession {
  date: CalendarDate;
  period: number;
  group: StudentGroup;
}

export interface SessionSummary extends AttendanceSession {
  cellId: string;
  presentCount: number;
  absentCount: number;
}

export interface StudentSession extends AttendanceSession {
  cellId: string;
  isPresent: boolean;
}

const SESSION_CELL_PATTERN = /^session_(\d{4}-\d{2}-\d{2})_(\d+)_([^+]*)(?:\+(.*))?$/;

/** "A" for a section and "A+B1" for a lab batch, with each name percent-encoded. */
export function getGroupId({ section, labBatch }: StudentGroup): string {
  const sectionId = encodeURIComponent(section ?? '');
  return labBatch === null ? sectionId : `${sectionId}+${encodeURIComponent(labBatch)}`;
}

export function getSessionCellId({ date, period, group }: AttendanceSession): string {
  return `${SESSION_CELL_PREFIX}${date}_${period}_${getGroupId(group)}`;
}

export function isSessionCellId(cellId: string): boolean {
  return cellId.startsWith(SESSION_CELL_PREFIX);
}

function decodeName(encodedName: string | undefined): string | null {
  if (!encodedName) return null;
  const [, name] = attempt(() => decodeURIComponent(encodedName));
  return name ?? encodedName;
}

/** Returns null for a mark's cell id, and for a date that does not exist. */
export function parseSessionCellId(cellId: string): AttendanceSession | null {
  const [, date, period, section, labBatch] = SESSION_CELL_PATTERN.exec(cellId) ?? [];
  if (date === undefined || !isCalendarDate(date)) return null;
  return {
    date,
    period: Number(period),
    group: { section: decodeName(section), labBatch: decodeName(labBatch) },
  };
}

export function formatGroup({ section, labBatch }: StudentGroup): string {
  const names = compact([section && `Section ${section}`, labBatch && `Batch ${labBatch}`]);
  return names.join(' · ') || 'Class';
}

export function formatSession({ date, period }: AttendanceSession): string {
  return `${formatDate(date, 'EEE d MMM')} · Period ${period}`;
}

export function isInGroup(student: StudentGroup, { section, labBatch }: StudentGroup): boolean {
  return student.section === section && (labBatch === null || student.labBatch === labBatch);
}

/** Each section, followed by its lab batches. */
export function listGroups(students: Enrolment[]): StudentGroup[] {
  const groups = students.flatMap(({ section, labBatch }) => [
    { section, labBatch: null },
    { section, labBatch },
  ]);
  return uniqBy(groups, getGroupId).sort(
    (left, right) =>
      compareNaturally(left.section ?? '', right.section ?? '') ||
      compareNaturally(left.labBatch ?? '', right.labBatch ?? ''),
  );
}

function compareNewestFirst(left: { cellId: string }, right: { cellId: string }): number {
  return compareNaturally(right.cellId, left.cellId);
}

/** Newest first. A deleted session has only null cells, and is left out. */
export function listSessions(studentCells: CellsById[]): SessionSummary[] {
  const summaryByCellId = new Map<string, SessionSummary>();
  for (const [cellId, { value }] of studentCells.flatMap((cells) => Object.entries(cells))) {
    if (value === null || !isSessionCellId(cellId)) continue;
    let summary = summaryByCellId.get(cellId);
    if (!summary) {
      const session = parseSessionCellId(cellId);
      if (!session) continue;
      summary = { ...session, cellId, presentCount: 0, absentCount: 0 };
      summaryByCellId.set(cellId, summary);
    }
    summary[value === 'present' ? 'presentCount' : 'absentCount'] += 1;
  }
  return [...summaryByCellId.values()].sort(compareNewestFirst);
}

/** The sessions in which one student is marked, newest first. */
export function listStudentSessions(cells: CellsById): StudentSession[] {
  return listSessions([cells]).map(({ presentCount, absentCount, ...session }) => ({
    ...session,
    isPresent: presentCount > 0,
  }));
}
