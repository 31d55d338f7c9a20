import { groupBy, maxBy } from 'es-toolkit';

import { countDaysBetween } from '../dates';
import type { Term } from '../institution/types';
import type { Membership } from '../people/types';
import { compareNaturally } from '../text';
import { enrolSections, listLabBatches } from './enrolments';
import type { Course, Enrolment } from './types';

const DAYS_PER_YEAR = 365;

/** The source term's courses of one programme that the same batch took. */
export interface RolloverGroup {
  programmeId: string;
  /** Null for courses without students, or whose students have no batch. */
  sourceBatch: string | null;
  courseCodes: string[];
}

export interface RolloverResult {
  copiedCount: number;
  /** Courses whose code the target term already had. */
  skippedCount: number;
  enrolmentCount: number;
  /** Copied courses that still need students or faculty. */
  incompleteCount: number;
}

/** The batch that most of a course's students belong to. */
export function findMainBatch(enrolments: Enrolment[]): string | null {
  const batches = Object.values(groupBy(enrolments, ({ batch }) => JSON.stringify(batch)));
  return maxBy(batches, (batch) => batch.length)?.[0]?.batch ?? null;
}

export function groupRolloverCourses(
  sources: { course: Course; batch: string | null }[],
): RolloverGroup[] {
  const groupByKey = new Map<string, RolloverGroup>();
  for (const {
    course: { programmeId, code },
    batch,
  } of sources) {
    const key = JSON.stringify([programmeId, batch]);
    const courseCodes = [...(groupByKey.get(key)?.courseCodes ?? []), code].sort(compareNaturally);
    groupByKey.set(key, { programmeId, sourceBatch: batch, courseCodes });
  }
  return [...groupByKey]
    .sort(([leftKey], [rightKey]) => compareNaturally(leftKey, rightKey))
    .map(([, group]) => group);
}

/** Moves each year in the batch's name on by the years between the terms: "2024–28" to "2025–29". */
export function suggestTargetBatch(
  sourceBatch: string | null,
  availableBatches: string[],
  sourceTerm: Pick<Term, 'startDate'>,
  targetTerm: Pick<Term, 'startDate'>,
): string | null {
  const dayCount = countDaysBetween(sourceTerm.startDate, targetTerm.startDate);
  const yearCount = Math.round(dayCount / DAYS_PER_YEAR);
  const nextBatch = sourceBatch?.replace(/\d{2,4}/g, (year) => String(Number(year) + yearCount));
  return availableBatches.find((batch) => batch === nextBatch) ?? null;
}

interface RolloverStudents {
  /** The source course's enrolled students of the source batch. */
  sourceEnrolments: Enrolment[];
  sourceBatchStudents: Membership[];
  targetBatchStudents: Membership[];
}

/**
 * Enrols the target batch's sections of the same names, with as many lab batches. A section of
 * which half or fewer took the course, as in an elective, is left for the admin to enrol.
 */
export function buildRolloverEnrolments({
  sourceEnrolments,
  sourceBatchStudents,
  targetBatchStudents,
}: RolloverStudents): Enrolment[] {
  const sections = groupBy(sourceEnrolments, ({ section }) => JSON.stringify(section));
  return Object.values(sections).reduce<Enrolment[]>((enrolments, sourceSection) => {
    const isInSection = ({ section }: Membership): boolean => section === sourceSection[0]?.section;
    const isElective = 2 * sourceSection.length <= sourceBatchStudents.filter(isInSection).length;
    if (isElective) return enrolments;
    const labBatchCount = listLabBatches(sourceSection).length;
    return enrolSections(enrolments, targetBatchStudents.filter(isInSection), labBatchCount);
  }, []);
}
