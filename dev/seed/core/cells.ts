import type { Assessment, AssessmentItem, Enrolment } from '@sopan/domain/courses/types';
import { addCalendarDays, type CalendarDate, countDaysBetween } from '@sopan/domain/dates';
import type { Term } from '@sopan/domain/institution/types';
import { getSessionCellId } from '@sopan/domain/records/sessions';
import type { CellsById, CellValue } from '@sopan/domain/records/types';
import { isSunday } from 'date-fns/isSunday';
import { parseISO } from 'date-fns/parseISO';
import { clamp, range } from 'es-toolkit';

import type { CourseFixture } from '../../fixtures/courses';
import { SEED_IDS } from '../ids';
import { getCyclicItem, type Random } from '../random';
import type { CourseEntry } from './catalogue';

/** Shares are from 0 to 1. */
export interface StudentProfile {
  startShare: number;
  /** The change of the expected share of marks over a whole term. */
  trend: number;
  attendanceShare: number;
}

const STRONG = { startShare: 0.87, trend: 0.03, attendanceShare: 0.96 };
const STEADY = { startShare: 0.63, trend: 0.02, attendanceShare: 0.9 };
const IMPROVING = { startShare: 0.55, trend: 0.42, attendanceShare: 0.92 };
const FALLING = { startShare: 0.84, trend: -0.62, attendanceShare: 0.8 };
const STRUGGLING = { startShare: 0.36, trend: -0.04, attendanceShare: 0.64 };

const PROFILE_MIX = [
  ...Array<StudentProfile>(6).fill(STRONG),
  ...Array<StudentProfile>(13).fill(STEADY),
  ...Array<StudentProfile>(3).fill(IMPROVING),
  ...Array<StudentProfile>(2).fill(STRUGGLING),
  FALLING,
];

const PROFILE_BY_STUDENT_ID: Record<string, StudentProfile> = {
  [SEED_IDS.student]: IMPROVING,
  [SEED_IDS.strugglingStudent]: STRUGGLING,
  [SEED_IDS.strongStudent]: STRONG,
  [SEED_IDS.fallingStudent]: FALLING,
  [SEED_IDS.longNamedStudent]: STRUGGLING,
  [SEED_IDS.sibling]: STEADY,
};

const EASE_BY_CO_ID: Record<string, number> = { co1: 0.03, co3: -0.03, co5: 0.01 };
const DIFFICULTY_PER_BLOOM_LEVEL = 0.015;
const MISSED_ASSESSMENT_SHARE = 0.008;
const HALF_ENTERED_STUDENT_COUNT = 68;

export function pickProfile(studentId: string, random: Random): StudentProfile {
  const profile = random.pickItem(PROFILE_MIX);
  const startShare = profile.startShare + random.getNoise(0.17);
  return PROFILE_BY_STUDENT_ID[studentId] ?? { ...profile, startShare };
}

export interface CellSource {
  course: CourseFixture;
  entry: CourseEntry;
  term: Term;
  today: CalendarDate;
  random: Random;
}

type DatedValue = [cellId: string, value: CellValue, date: CalendarDate];

function pickAnsweredItems({ items, choiceGroups }: Assessment, random: Random): AssessmentItem[] {
  const skippedIds = choiceGroups.flatMap(({ questions }) => random.pickItem(questions).itemIds);
  return items.filter(({ id }) => !skippedIds.includes(id));
}

function buildMarks(
  source: CellSource,
  enrolment: Enrolment,
  profile: StudentProfile,
): DatedValue[] {
  const { course, entry, term, today, random } = source;
  const isPending = ({ id }: Assessment): boolean =>
    course.id === SEED_IDS.course &&
    id === SEED_IDS.halfEnteredAssessment &&
    course.enrolments.indexOf(enrolment) >= HALF_ENTERED_STUDENT_COUNT;
  const courseShare = profile.startShare + entry.ease + random.getNoise(0.07);

  return course.assessments.flatMap((assessment) => {
    const { date } = assessment;
    if (date >= today || isPending(assessment)) return [];
    const isAbsent =
      !PROFILE_BY_STUDENT_ID[enrolment.studentId] && random.getFraction() < MISSED_ASSESSMENT_SHARE;
    if (isAbsent) return assessment.items.map(({ id }): DatedValue => [id, 'absent', date]);

    const progress =
      countDaysBetween(term.startDate, date) / countDaysBetween(term.startDate, term.endDate);
    return pickAnsweredItems(assessment, random).map((item): DatedValue => {
      const coId = getCyclicItem(item.coIds, 0);
      const itemEase =
        (EASE_BY_CO_ID[coId] ?? 0) +
        (entry.easeByCoId?.[coId] ?? 0) -
        DIFFICULTY_PER_BLOOM_LEVEL * (item.bloomLevel - 2);
      const share = courseShare + profile.trend * progress + itemEase + random.getNoise(0.18);
      return [item.id, Math.round(clamp(share, 0, 1) * item.maxMarks * 2) / 2, date];
    });
  });
}

/** Draws a value for skipped dates too, so that later draws do not depend on today's weekday. */
function buildAttendance(
  source: CellSource,
  enrolment: Enrolment,
  profile: StudentProfile,
): DatedValue[] {
  const { course, entry, term, today, random } = source;
  const period = Number(course.code.at(-1));
  return range(period, countDaysBetween(term.startDate, term.endDate), entry.isLab ? 7 : 4)
    .map((dayIndex) => addCalendarDays(term.startDate, dayIndex))
    .map((date): DatedValue => [
      getSessionCellId({ date, period, group: enrolment }),
      random.getFraction() < profile.attendanceShare ? 'present' : 'absent',
      date,
    ])
    .filter(([, , date]) => date < today && !isSunday(parseISO(date)));
}

export function buildCells(
  source: CellSource,
  enrolment: Enrolment,
  profile: StudentProfile,
): CellsById {
  const editedBy = getCyclicItem(source.course.faculty, 0).id;
  const values = [
    ...buildMarks(source, enrolment, profile),
    ...buildAttendance(source, enrolment, profile),
  ];
  return Object.fromEntries(
    values.map(([cellId, value, date]) => [
      cellId,
      { value, editedAt: Date.parse(`${date}T11:00:00Z`), editedBy },
    ]),
  );
}
