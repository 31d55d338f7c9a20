import { compact, groupBy, sumBy } from 'es-toolkit';

import { defineInstitutionCollection } from '../paths';
import { compareNaturally } from '../text';
import type { Membership } from './types';

export type CohortKey = Pick<Membership, 'programmeId' | 'batch' | 'section'>;

/** One section of one batch of a programme. `saveMemberships` maintains these documents. */
export interface Cohort extends CohortKey {
  id: string;
  /** Without removed students. A cohort stays stored at 0. */
  studentCount: number;
  mentoredCount: number;
}

export const cohortCollection = defineInstitutionCollection<Cohort>('cohorts');

/** "2024 · Section A". */
export function formatCohort({ batch, section }: Pick<CohortKey, 'batch' | 'section'>): string {
  return compact([batch, section && `Section ${section}`]).join(' · ') || 'No batch or section';
}

/** The cohorts that have students, by batch and then section. */
export function listPopulatedCohorts(cohorts: Cohort[]): Cohort[] {
  return cohorts
    .filter(({ studentCount }) => studentCount > 0)
    .sort((left, right) => compareNaturally(formatCohort(left), formatCohort(right)));
}

/** The named batches of `cohorts` in order, each with its student count. */
export function listBatches(cohorts: Cohort[]): { batch: string; studentCount: number }[] {
  const namedCohorts = listPopulatedCohorts(cohorts).filter(({ batch }) => batch !== null);
  return Object.entries(groupBy(namedCohorts, ({ batch }) => batch ?? ''))
    .map(([batch, sections]) => ({
      batch,
      studentCount: sumBy(sections, ({ studentCount }) => studentCount),
    }))
    .sort((left, right) => compareNaturally(left.batch, right.batch));
}
