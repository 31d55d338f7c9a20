import { uniqBy } from 'es-toolkit';

import { AT_RISK_PCT } from '../prediction';
import { formatCount } from '../text';
import type { OpenRecommendation } from './openFindings';
import type { RuleCode } from './types';

const TITLE_BY_RULE_CODE: Record<RuleCode, (count: number, noun: string) => string> = {
  atRisk: (count, noun) => `${formatCount(count, noun)} heading below ${AT_RISK_PCT}%`,
  lowAttendance: (count, noun) => `${formatCount(count, noun)} short of attendance`,
  fallingMarks: (count, noun) => `${formatCount(count, noun)} with falling marks`,
  missedAssessment: (count, noun) => `${formatCount(count, noun)} missed an assessment`,
  practiseFundamentals: (count, noun) => `Practise the fundamentals of ${formatCount(count, noun)}`,
  poBelowTarget: (count) => `${count} programme outcomes below target`,
  reviseCo: (count) => `${count} course outcomes to revise`,
  improvementArea: (count) => `${count} areas to improve, from feedback`,
  planGap: (count) => `${count} gaps in course plans`,
};

/** A lone finding's title, or a count. Staff count each student once, whatever their courses. */
export function getRecommendationTitle({ recommendation, findings }: OpenRecommendation): string {
  const [firstFinding] = findings;
  if (firstFinding && findings.length === 1) return firstFinding.title;
  const buildTitle = TITLE_BY_RULE_CODE[recommendation.ruleCode];
  if (recommendation.targetRole === 'student') return buildTitle(findings.length, 'course');
  const cases = uniqBy(findings, ({ id, subject }) =>
    subject.kind === 'student' ? subject.studentId : id,
  );
  return buildTitle(cases.length, 'student');
}
