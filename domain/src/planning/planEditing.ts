import { isEqual } from 'es-toolkit';

import type { Assessment } from '../courses/types';
import { createNotFoundError, createConflictError } from '../errors';
import type { PlanContent } from './copyPlan';

/** The submitted fields of record `id`, and their values when the form opened (null when new). */
export interface RecordEdit<Fields> {
  id: string;
  fields: Fields;
  original: Fields | null;
}

/** `noun` names the record for the user. */
export function requireRecord<Entry extends { id: string }>(
  records: Entry[],
  id: string,
  noun: string,
): Entry {
  const record = records.find((candidate) => candidate.id === id);
  if (record) return record;
  throw createNotFoundError(noun, `id=${id}`);
}

export function requireAssessment(plan: PlanContent, assessmentId: string): Assessment {
  return requireRecord(plan.assessments, assessmentId, 'assessment');
}

export function requireUnlockedAssessment(plan: PlanContent, assessmentId: string): Assessment {
  const assessment = requireAssessment(plan, assessmentId);
  if (!assessment.isLocked) return assessment;
  throw createConflictError(
    `assessmentId=${assessmentId} is locked`,
    `${assessment.name} is locked. An admin can reopen it.`,
  );
}

/** Replaces the record that has the same id, or appends it. */
export function upsertRecord<Entry extends { id: string }>(
  records: Entry[],
  record: Entry,
): Entry[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((stored) => (stored.id === record.id ? record : stored))
    : [...records, record];
}

export function upsertAssessment(plan: PlanContent, assessment: Assessment): PlanContent {
  return { ...plan, assessments: upsertRecord(plan.assessments, assessment) };
}

/**
 * Three-way merge, so that co-teachers never overwrite each other: applies only the fields that
 * differ from `original`, and refuses a field that was meanwhile stored with a third value.
 */
export function mergeEdit<Fields extends object, Stored extends Fields>(
  stored: Stored,
  fields: Fields,
  original: Fields,
): Stored {
  const merged = { ...stored };
  for (const fieldName of Object.keys(fields) as (keyof Fields & string)[]) {
    const value = fields[fieldName];
    if (isEqual(value, original[fieldName]) || isEqual(value, stored[fieldName])) continue;
    if (!isEqual(stored[fieldName], original[fieldName])) {
      throw createConflictError(
        `fieldName=${fieldName} has a concurrent edit`,
        'Someone else changed this while you were editing. Close the form and open it again to see their change.',
        fieldName,
      );
    }
    Object.assign(merged, { [fieldName]: value });
  }
  return merged;
}

export function isSameName(left: string, right: string): boolean {
  const normalizeName = (name: string): string => name.replace(/\s/g, '').toLowerCase();
  return normalizeName(left) === normalizeName(right);
}
