import type { CourseResults } from '../reports/courseResults';
import type { CourseDefinition, ScoredStudent } from '../reports/studentCourseResult';
import { findClassCosToRevise, findCoursePlanGaps } from './classRules';
import {
  findCosToRevise,
  findFallingMarks,
  findLowAttendance,
  findMissedAssessments,
  findRiskOfFailing,
  findWeakFundamentals,
  type StudentRule,
} from './studentRules';
import type { Finding, RuleCode, TargetedFinding } from './types';

const STUDENT_RULES: [RuleCode, StudentRule][] = [
  ['atRisk', findRiskOfFailing],
  ['lowAttendance', findLowAttendance],
  ['fallingMarks', findFallingMarks],
  ['missedAssessment', findMissedAssessments],
  ['reviseCo', findCosToRevise],
  ['practiseFundamentals', findWeakFundamentals],
];

function addressToFaculty(
  ruleCode: RuleCode,
  facultyIds: string[],
  findings: Finding[],
): TargetedFinding[] {
  return facultyIds.flatMap((id) =>
    findings.map((finding): TargetedFinding => ({
      ruleCode,
      target: { id, role: 'faculty' },
      finding,
    })),
  );
}

/** Staff findings go to the mentor. Only an at-risk student without one goes to the course faculty. */
function getStaffIds(ruleCode: RuleCode, mentorId: string | null, facultyIds: string[]): string[] {
  if (mentorId !== null) return [mentorId];
  return ruleCode === 'atRisk' ? facultyIds : [];
}

function runStudentRules(
  definition: CourseDefinition,
  student: ScoredStudent,
  facultyIds: string[],
): TargetedFinding[] {
  const { studentId, mentorId } = student.enrolment;
  const target = { id: studentId, role: 'student' } as const;
  return STUDENT_RULES.flatMap(([ruleCode, runRule]) =>
    runRule(definition, student).flatMap(({ studentText, staffText, ...finding }) => [
      ...(studentText ? [{ ruleCode, target, finding: { ...finding, ...studentText } }] : []),
      ...addressToFaculty(
        ruleCode,
        getStaffIds(ruleCode, mentorId, facultyIds),
        staffText ? [{ ...finding, ...staffText }] : [],
      ),
    ]),
  );
}

/** Runs every rule whose source is one course. */
export function listCourseFindings(
  definition: CourseDefinition,
  { report, students }: CourseResults,
): TargetedFinding[] {
  const { facultyIds } = report;
  return [
    ...students.flatMap((student) => runStudentRules(definition, student, facultyIds)),
    ...addressToFaculty('reviseCo', facultyIds, findClassCosToRevise(definition, report)),
    ...addressToFaculty('planGap', facultyIds, findCoursePlanGaps(definition)),
  ];
}
