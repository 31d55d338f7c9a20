import { groupBy, mapValues, meanBy, minBy, sortBy, sumBy, uniq } from 'es-toolkit';

import type { CalculationSettings, Programme } from '../institution/types';
import { isAtRisk } from '../prediction';
import {
  computePoResults,
  getMeanAttainment,
  getReachedLevel,
  MAX_LEVEL,
} from '../scoring/attainment';
import { addAttendanceTotals } from '../scoring/attendance';
import { addCounts, DISTRIBUTION_BANDS, getDistribution } from '../scoring/distribution';
import { addBloomProfiles } from '../scoring/marksTotals';
import { compareNaturally } from '../text';
import type { CourseResults } from './courseResults';
import type {
  AtRiskStudent,
  CourseSummary,
  InstitutionReport,
  ProgrammeCourseEntry,
  ProgrammeReport,
  ProgrammeSummary,
} from './types';

type ClassTotals = Pick<CourseSummary, 'bloomProfile' | 'attendance' | 'scoreDistribution'>;

function addClassTotals(parts: ClassTotals[]): ClassTotals {
  const distributions = parts.map(({ scoreDistribution }) => scoreDistribution);
  return {
    bloomProfile: addBloomProfiles(parts.map(({ bloomProfile }) => bloomProfile)),
    attendance: addAttendanceTotals(parts.map(({ attendance }) => attendance)),
    scoreDistribution: addCounts(distributions, DISTRIBUTION_BANDS.length),
  };
}

export function buildProgrammeCourseEntry({
  summary,
  report,
}: CourseResults): ProgrammeCourseEntry {
  const projectedStudents = report.students.flatMap(
    ({ studentId, name, rollNumber, prediction }) =>
      prediction ? [{ studentId, name, rollNumber, projectedPct: prediction.projectedPct }] : [],
  );
  return {
    ...summary,
    projectedPctByStudentId: Object.fromEntries(
      projectedStudents.map(({ studentId, projectedPct }) => [studentId, projectedPct]),
    ),
    atRiskStudents: projectedStudents.filter(isAtRisk),
  };
}

/** In course-code order, which also makes every sum independent of the order of the writes. */
export function listProgrammeCourses(
  report: Pick<ProgrammeReport, 'entryByCourseId'>,
): ProgrammeCourseEntry[] {
  return sortBy(Object.values(report.entryByCourseId), ['courseId']).sort((left, right) =>
    compareNaturally(left.code, right.code),
  );
}

/** Each at-risk student once, with their lowest projection and its courses; the lowest first. */
export function listAtRiskStudents(
  entries: ProgrammeCourseEntry[],
): (AtRiskStudent & { courseCodes: string[] })[] {
  const risks = entries.flatMap(({ code, atRiskStudents }) =>
    atRiskStudents.map((student) => ({ student, code })),
  );
  const students = Object.values(groupBy(risks, ({ student }) => student.studentId)).flatMap(
    (studentRisks) => {
      const lowestRisk = minBy(studentRisks, ({ student }) => student.projectedPct);
      const courseCodes = studentRisks.map(({ code }) => code);
      return lowestRisk ? [{ ...lowestRisk.student, courseCodes }] : [];
    },
  );
  return sortBy(students, ['projectedPct', 'rollNumber']);
}

function getMeanProjections(entries: ProgrammeCourseEntry[]): number[] {
  const projections = entries.flatMap((entry) => Object.entries(entry.projectedPctByStudentId));
  const projectionsByStudentId = groupBy(projections, ([studentId]) => studentId);
  return Object.values(mapValues(projectionsByStudentId, (list) => meanBy(list, ([, pct]) => pct)));
}

export function summarizeProgramme(
  programme: Programme,
  entries: ProgrammeCourseEntry[],
  settings: CalculationSettings,
): ProgrammeSummary {
  const coResults = entries.flatMap((entry) => entry.coResults);
  const coLevels = coResults.map(({ attainment }) => getReachedLevel(attainment));
  return {
    programmeId: programme.id,
    name: programme.name,
    code: programme.code,
    courseCount: entries.length,
    poResults: computePoResults(programme.outcomes, coResults, settings.poMethod),
    coCountByLevel: Array.from(
      { length: MAX_LEVEL + 1 },
      (_, level) => coLevels.filter((coLevel) => coLevel === level).length,
    ),
    ...addClassTotals(entries),
    projectionDistribution: getDistribution(getMeanProjections(entries)),
    atRiskStudentIds: listAtRiskStudents(entries)
      .map(({ studentId }) => studentId)
      .sort(),
  };
}

export interface InstitutionSummary extends ClassTotals {
  /** In code order. */
  programmes: ProgrammeSummary[];
  courseCount: number;
  /** The mean of the programmes' mean PO attainment. */
  meanAttainment: number | null;
  coCountByLevel: number[];
  projectionDistribution: number[];
  atRiskCount: number;
}

export function summarizeInstitutionReport(
  report: Pick<InstitutionReport, 'summaryByProgrammeId'>,
): InstitutionSummary {
  const programmes = Object.values(report.summaryByProgrammeId).sort((left, right) =>
    compareNaturally(left.code, right.code),
  );
  const levelCounts = programmes.map(({ coCountByLevel }) => coCountByLevel);
  const projectionCounts = programmes.map(({ projectionDistribution }) => projectionDistribution);
  return {
    programmes,
    courseCount: sumBy(programmes, ({ courseCount }) => courseCount),
    meanAttainment: getMeanAttainment(
      programmes.map(({ poResults }) => ({ attainment: getMeanAttainment(poResults) })),
    ),
    ...addClassTotals(programmes),
    coCountByLevel: addCounts(levelCounts, MAX_LEVEL + 1),
    projectionDistribution: addCounts(projectionCounts, DISTRIBUTION_BANDS.length),
    atRiskCount: uniq(programmes.flatMap(({ atRiskStudentIds }) => atRiskStudentIds)).length,
  };
}
