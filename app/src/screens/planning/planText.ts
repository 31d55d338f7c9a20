import {
  type AssessmentItem,
  type AssessmentKind,
  BLOOM_LABELS,
  type ChoiceGroup,
  type CourseOutcome,
} from '@sopan/domain/courses/types';
import { formatMarks, roundTo } from '@sopan/domain/numbers';
import type { ItemDraft } from '@sopan/domain/marksTransfer/importColumns';
import { formatCount, formatList } from '@sopan/domain/text';
import { compact } from 'es-toolkit';

import type { IconName } from '../../components/Icon';

export const ASSESSMENT_KIND_ICONS: Record<AssessmentKind, IconName> = {
  quiz: 'flash',
  midterm: 'document-text',
  endterm: 'school',
  assignment: 'create',
  lab: 'flask',
};

export function formatMarkCount(marks: number): string {
  return formatCount(roundTo(marks, 2), 'mark');
}

export function formatWeight(weightPct: number): string {
  return `${formatMarks(weightPct)}%`;
}

/** "CO1, CO2 · Apply", without whatever is not chosen yet. */
export function describeItemTags(
  { coIds, bloomLevel }: Pick<ItemDraft, 'coIds' | 'bloomLevel'>,
  outcomes: CourseOutcome[],
): string {
  const codes = outcomes.filter(({ id }) => coIds.includes(id)).map(({ code }) => code);
  return compact([codes.join(', '), bloomLevel && BLOOM_LABELS[bloomLevel]]).join(' · ');
}

export function listItemLabels(items: AssessmentItem[], itemIds: string[]): string[] {
  return items.filter(({ id }) => itemIds.includes(id)).map(({ label }) => label);
}

export function describeLostMarks(scoredCount: number): string {
  if (scoredCount === 0) return 'No marks have been entered for it.';
  return `The marks of ${formatCount(scoredCount, 'student')} are deleted with it, and attainment is worked out again. This can't be undone.`;
}

export function describeChoiceRule({ bestCount, questions }: Omit<ChoiceGroup, 'id'>): string {
  return questions.length === 2 ? 'Either/or' : `Best ${bestCount} of ${questions.length}`;
}

/** Empty when the course has no sections. */
export function describeSections(sections: string[]): string {
  if (sections.length === 0) return '';
  return `${sections.length > 1 ? 'Sections' : 'Section'} ${formatList(sections, 3)}`;
}
