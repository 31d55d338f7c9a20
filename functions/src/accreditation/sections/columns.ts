import type { CourseEvidence } from '@sopan/domain/accreditation/types';
import { listLevelThresholds, getMeetingPct } from '@sopan/domain/scoring/attainment';
import type { LevelThresholds } from '@sopan/domain/institution/types';
import { formatPercentage, roundTo } from '@sopan/domain/numbers';
import type { Achievement } from '@sopan/domain/reports/types';

import { buildDecimalCell } from '../../pdf/report/cells';
import type { ReportCell, ReportColumn, ReportRow } from '../../pdf/report/types';
import type { PackData } from '../packData';

export function buildTextColumn(heading: string, width: number): ReportColumn {
  return { heading, width, align: 'left' };
}

/** A label column followed by one column for each PO and PSO. */
export function buildMatrixColumns({ attainments }: PackData, heading: string): ReportColumn[] {
  const outcomeColumns = attainments.map(({ outcome }) => ({ heading: outcome.code }));
  return [buildTextColumn(heading, 5.5), ...outcomeColumns];
}

export function buildMatrixCells(
  { attainments }: PackData,
  label: string,
  getFigure: (entry: PackData['attainments'][number]) => number | null,
): ReportCell[] {
  return [label, ...attainments.map((entry) => buildDecimalCell(getFigure(entry)))];
}

/** One row per course, grouped by term. */
export function buildCourseMatrixRows(
  data: PackData,
  getFigure: (course: CourseEvidence, poId: string) => number | null,
): ReportRow[] {
  return data.courses.map((course) => ({
    group: course.term.name,
    cells: buildMatrixCells(data, `${course.code} ${course.title}`, ({ outcome }) =>
      getFigure(course, outcome.id),
    ),
  }));
}

/** Identifies a course in every table and CSV file of a pack. */
export function formatCourse({ code, title, term }: CourseEvidence): string {
  return `${code} ${title} (${term.name})`;
}

export function buildMeetingCell(
  achievement: Achievement,
  thresholds: LevelThresholds,
): ReportCell {
  const meetingPct = getMeetingPct(achievement);
  if (meetingPct === null) return null;
  const text = formatPercentage(meetingPct, listLevelThresholds(thresholds));
  return { value: roundTo(meetingPct, 2), text };
}

/** The courses of each term, in term order. */
export function groupCoursesByTerm({ courses }: PackData): [CourseEvidence, ...CourseEvidence[]][] {
  const coursesByTermId = new Map<string, [CourseEvidence, ...CourseEvidence[]]>();
  for (const course of courses) {
    const termCourses = coursesByTermId.get(course.term.id);
    if (termCourses) termCourses.push(course);
    else coursesByTermId.set(course.term.id, [course]);
  }
  return [...coursesByTermId.values()];
}
