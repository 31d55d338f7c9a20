import { minBy, sortBy } from 'es-toolkit';

import { formatMarks, formatPercentage, isAtLeast, roundTo } from '../numbers';
import type { CourseResults } from '../reports/courseResults';
import type { CourseDefinition } from '../reports/studentCourseResult';
import type { CoResult, PoResult, ProgrammeCourseEntry } from '../reports/types';
import { getMeetingPct, getPoContributions, isBelowTarget } from '../scoring/attainment';
import { formatList } from '../text';
import { describePlanGap, findPlanGaps, type PlanGap } from './planGaps';
import type { Finding } from './types';

const NAMED_CO_COUNT = 3;

function describeWeakestClassItem({ assessments }: CourseResults['report'], coId: string): string {
  const candidates = assessments.flatMap(({ name, items }) =>
    items.flatMap(({ label, coIds, meanPct }) =>
      meanPct !== null && coIds.includes(coId) ? [{ name: `${name}, ${label}`, meanPct }] : [],
    ),
  );
  return minBy(candidates, ({ meanPct }) => meanPct)?.name ?? 'the last assessment';
}

function describeClassShortfall(co: CoResult, meetingPct: number, thresholdPct: number): string {
  const requiredCount = Math.ceil(roundTo((thresholdPct * co.scoredCount) / 100, 6));
  const share = formatPercentage(meetingPct, [thresholdPct]);
  return `${co.achievedCount} of ${co.scoredCount} students (${share}) met the threshold. ${requiredCount - co.achievedCount} more would lift the class to ${thresholdPct}%.`;
}

export function findClassCosToRevise(
  { course, settings: { coThresholdPct } }: CourseDefinition,
  report: CourseResults['report'],
): Finding[] {
  return report.coResults.flatMap((co): Finding[] => {
    const meetingPct = getMeetingPct(co);
    if (meetingPct === null || isAtLeast(meetingPct, coThresholdPct)) return [];
    return [
      {
        id: `reviseCo_${co.coId}_${course.id}`,
        programmeId: course.programmeId,
        title: `Revise ${co.code} in ${course.title}`,
        evidence: describeClassShortfall(co, meetingPct, coThresholdPct),
        nextStep: `Hold a revision class on ${describeWeakestClassItem(report, co.coId)}`,
        shortfall: coThresholdPct - meetingPct,
        subject: { kind: 'co', courseId: course.id, coId: co.coId },
      },
    ];
  });
}

function explainPlanGap(
  gap: PlanGap,
  { course, plan }: CourseDefinition,
): Pick<Finding, 'evidence' | 'nextStep'> {
  const itemCount = plan.assessments.flatMap(({ items }) => items).length;
  const noQuestions = `0 of the ${itemCount} questions in ${course.title}`;
  switch (gap.kind) {
    case 'coWithoutItem':
      return {
        evidence: `${noQuestions} assess ${gap.coCode}, so it can have no level.`,
        nextStep: `Add a question on ${gap.coCode} to the next paper`,
      };
    case 'coWithoutMapping':
      return {
        evidence: `${gap.coCode} of ${course.title} counts towards 0 programme outcomes.`,
        nextStep: `Map ${gap.coCode} in the CO–PO grid`,
      };
    case 'noCreativeItem':
      return {
        evidence: `${noQuestions} are at Bloom 5–6, so it adds nothing to the creative quotient.`,
        nextStep: 'Add a design or evaluation question to the next paper',
      };
  }
}

/** Silent until the course has a CO: an untouched course has no plan to find fault with. */
export function findCoursePlanGaps(definition: CourseDefinition): Finding[] {
  const { course, plan } = definition;
  if (plan.outcomes.length === 0) return [];
  return findPlanGaps(plan).map((gap) => {
    const coId = 'coId' in gap ? gap.coId : null;
    return {
      id: `${gap.kind}_${coId ?? 'all'}_${course.id}`,
      programmeId: course.programmeId,
      title: `${course.code}: ${describePlanGap(gap)}`,
      ...explainPlanGap(gap, definition),
      shortfall: 0,
      subject: coId === null ? { kind: 'none' } : { kind: 'co', courseId: course.id, coId },
    };
  });
}

/** The COs whose strength times their distance below the target is largest. */
function listLoweringCos({ poId, target }: PoResult, entries: ProgrammeCourseEntry[]): string[] {
  const coResults = entries.flatMap(({ code, coResults: courseCoResults }) =>
    courseCoResults.map((co) => ({ ...co, name: `${code} ${co.code}` })),
  );
  return sortBy(getPoContributions(coResults, poId), [
    ({ attainment, strength }) => strength * (attainment - target),
  ])
    .filter(({ attainment }, index) => index === 0 || attainment < target)
    .slice(0, NAMED_CO_COUNT)
    .map(({ coResult, attainment }) => `${coResult.name} (level ${formatMarks(attainment)})`);
}

export function findPosBelowTarget(
  programme: { programmeId: string; code: string; poResults: PoResult[] },
  termId: string,
  entries: ProgrammeCourseEntry[],
): Finding[] {
  const { programmeId } = programme;
  return programme.poResults.filter(isBelowTarget).map((po) => {
    const attainment = po.attainment ?? 0;
    const loweringCos = listLoweringCos(po, entries);
    return {
      id: `poBelowTarget_${po.poId}_${programmeId}`,
      programmeId,
      title: `${programme.code} ${po.code} is below its target`,
      evidence: `${attainment.toFixed(2)} against a target of ${po.target.toFixed(2)}. Lowered most by ${formatList(loweringCos)}.`,
      nextStep: `Review ${loweringCos[0]} with its faculty`,
      shortfall: (100 * (po.target - attainment)) / po.target,
      subject: { kind: 'po', programmeId, termId, poId: po.poId },
    };
  });
}
