import { clamp, memoize } from 'es-toolkit';

import type { CourseOutcome, CoursePlan } from '../courses/types';
import { addCalendarDays, type CalendarDate, countDaysBetween } from '../dates';
import type { Programme, Term } from '../institution/types';

export type PlanContent = Pick<CoursePlan, 'outcomes' | 'assessments' | 'assessmentGroups'>;

/** The programme and term of a course. */
export interface PlanPlacement {
  programme: Pick<Programme, 'outcomes'>;
  term: Pick<Term, 'startDate' | 'endDate'>;
}

interface CopyPlanOptions {
  source: PlanPlacement;
  target: PlanPlacement;
  createId: () => string;
}

/** Keeps the number of days from the term's start, within the target term. */
function shiftDate(date: CalendarDate, { source, target }: CopyPlanOptions): CalendarDate {
  const { startDate, endDate } = target.term;
  const offsetDays = countDaysBetween(source.term.startDate, date);
  return addCalendarDays(startDate, clamp(offsetDays, 0, countDaysBetween(startDate, endDate)));
}

function findPoId({ outcomes }: PlanPlacement['programme'], code: string): string | undefined {
  return outcomes.find((outcome) => outcome.code.toUpperCase() === code.toUpperCase())?.id;
}

function remapStrengths(
  { strengthByPoId }: CourseOutcome,
  { source, target }: CopyPlanOptions,
): CourseOutcome['strengthByPoId'] {
  return Object.fromEntries(
    source.programme.outcomes.flatMap(({ id, code }) => {
      const strength = strengthByPoId[id];
      const targetPoId = findPoId(target.programme, code);
      return strength && targetPoId ? [[targetPoId, strength]] : [];
    }),
  );
}

/** The codes of the mapped POs that `copyPlan` drops because the target programme lacks them. */
export function findUnmatchedPoCodes(
  plan: PlanContent,
  sourceProgramme: PlanPlacement['programme'],
  targetProgramme: PlanPlacement['programme'],
): string[] {
  return sourceProgramme.outcomes
    .filter(({ id }) => plan.outcomes.some(({ strengthByPoId }) => id in strengthByPoId))
    .map(({ code }) => code)
    .filter((code) => findPoId(targetProgramme, code) === undefined);
}

/** An unlocked copy with new ids, POs matched by code, and dates moved into the target term. */
export function copyPlan(plan: PlanContent, options: CopyPlanOptions): PlanContent {
  const getNewId = memoize((_sourceId: string) => options.createId());
  return {
    outcomes: plan.outcomes.map((outcome) => ({
      ...outcome,
      id: getNewId(outcome.id),
      strengthByPoId: remapStrengths(outcome, options),
    })),
    assessmentGroups: plan.assessmentGroups.map((group) => ({ ...group, id: getNewId(group.id) })),
    assessments: plan.assessments.map((assessment) => ({
      ...assessment,
      id: getNewId(assessment.id),
      date: shiftDate(assessment.date, options),
      groupId: assessment.groupId && getNewId(assessment.groupId),
      isLocked: false,
      items: assessment.items.map((item) => ({
        ...item,
        id: getNewId(item.id),
        coIds: item.coIds.map((coId) => getNewId(coId)),
      })),
      choiceGroups: assessment.choiceGroups.map(({ id, bestCount, questions }) => ({
        id: getNewId(id),
        bestCount,
        questions: questions.map(({ itemIds }) => ({
          itemIds: itemIds.map((itemId) => getNewId(itemId)),
        })),
      })),
    })),
  };
}

export function isEmptyPlan({ outcomes, assessments }: PlanContent): boolean {
  return outcomes.length === 0 && assessments.length === 0;
}
