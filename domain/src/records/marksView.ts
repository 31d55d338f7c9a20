import { orderBy } from 'es-toolkit';

import type { Enrolment } from '../courses/types';
import type { AssessmentScore } from '../scoring/assessmentScore';
import { compareNaturally } from '../text';
import { isInGroup, type StudentGroup } from './sessions';

export type MarksOrder = 'rollNumber' | 'name' | 'highestTotal' | 'lowestTotal';

export interface MarksView {
  searchText: string;
  order: MarksOrder;
  /** Null shows every section. */
  group: StudentGroup | null;
  showsOnlyIncomplete: boolean;
}

export const DEFAULT_MARKS_VIEW: MarksView = {
  searchText: '',
  order: 'rollNumber',
  group: null,
  showsOnlyIncomplete: false,
};

export function isRowEntered({ status }: AssessmentScore): boolean {
  return status === 'complete' || status === 'absent';
}

export function matchesStudent({ name, rollNumber }: Enrolment, searchText: string): boolean {
  return `${name} ${rollNumber}`.toLowerCase().includes(searchText.trim().toLowerCase());
}

/** `enrolments` are in roll-number order. Students without marks come last in an order by total. */
export function listVisibleStudentIds(
  enrolments: Enrolment[],
  scoreByStudentId: ReadonlyMap<string, AssessmentScore>,
  { searchText, order, group, showsOnlyIncomplete }: MarksView,
): string[] {
  const matches = enrolments.filter((enrolment) => {
    const score = scoreByStudentId.get(enrolment.studentId);
    if (showsOnlyIncomplete && score && isRowEntered(score)) return false;
    return (!group || isInGroup(enrolment, group)) && matchesStudent(enrolment, searchText);
  });
  const getRank = ({ studentId }: Enrolment): number => {
    const score = scoreByStudentId.get(studentId);
    if (!score || score.countedItems.length === 0) return Infinity;
    return order === 'lowestTotal' ? score.earnedMarks : -score.earnedMarks;
  };
  if (order === 'name') matches.sort((left, right) => compareNaturally(left.name, right.name));
  const isByTotal = order === 'highestTotal' || order === 'lowestTotal';
  return (isByTotal ? orderBy(matches, [getRank], ['asc']) : matches).map(
    ({ studentId }) => studentId,
  );
}
