import { getCalendarDate } from '@sopan/domain/dates';
import {
  decideEligibility,
  evaluateRules,
  getApplicableRules,
} from '@sopan/domain/eligibility/evaluateRules';
import {
  DEFAULT_ELIGIBILITY_RULES,
  ELIGIBILITY_RULES_ID,
  type EligibilityOverride,
  type EligibilityRules,
  eligibilityRulesCollection,
  type EligibilityStatus,
  eligibilityStatusCollection,
} from '@sopan/domain/eligibility/types';
import { getOverdueBalancePaise } from '@sopan/domain/fees/revenue';
import { studentBalanceCollection } from '@sopan/domain/fees/types';
import { institutionCollection, termCollection } from '@sopan/domain/institution/types';
import { defineInstitutionCollection, type DocumentPath } from '@sopan/domain/paths';
import { membershipCollection } from '@sopan/domain/people/types';
import { getStudentReportId, studentReportCollection } from '@sopan/domain/reports/types';
import { chunk, isEqual, uniq, zipObject } from 'es-toolkit';
import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { getReference, type Reader, readDocument, readDocuments } from '../database';
import type { Dependencies } from '../dependencies';

const STUDENTS_PER_TRANSACTION = 60;
/** The recomputes of a class's courses contend for the same students. */
const MAX_ATTEMPT_COUNT = 15;

/** The override of a deleted status, under the same id, until the student has a course again. */
const suspendedOverrideCollection =
  defineInstitutionCollection<EligibilityOverride>('suspendedOverrides');

export interface EligibilityRefresh {
  institutionId: string;
  termId: string;
  studentIds: string[];
  /** `marks` does nothing unless a rule is on marks. Every other change counts as `attendance`. */
  cause: 'attendance' | 'marks';
}

export async function readEligibilityRules(
  reader: Reader,
  institutionId: string,
): Promise<EligibilityRules> {
  const path = eligibilityRulesCollection.getDocumentPath(institutionId, ELIGIBILITY_RULES_ID);
  return (await readDocument(reader, path)) ?? DEFAULT_ELIGIBILITY_RULES;
}

async function refreshStatuses(
  transaction: Transaction,
  { institutionId, termId, studentIds, cause }: EligibilityRefresh,
  now: number,
): Promise<void> {
  const [institution, term, savedRules] = await Promise.all([
    readDocument(transaction, institutionCollection.getDocumentPath(institutionId)),
    readDocument(transaction, termCollection.getDocumentPath(institutionId, termId)),
    readEligibilityRules(transaction, institutionId),
  ]);
  if (!institution || term?.status !== 'open') return;
  const rules = getApplicableRules(savedRules, institution.enabledModules);
  const today = getCalendarDate(now, institution.timeZone);
  const reportIds = studentIds.map((studentId) => getStudentReportId(termId, studentId));

  const [students, reports, storedStatuses] = await Promise.all([
    readDocuments(
      transaction,
      studentIds.map((id) => membershipCollection.getDocumentPath(institutionId, id)),
    ),
    readDocuments(
      transaction,
      reportIds.map((id) => studentReportCollection.getDocumentPath(institutionId, id)),
    ),
    readDocuments(
      transaction,
      reportIds.map((id) => eligibilityStatusCollection.getDocumentPath(institutionId, id)),
    ),
  ]);

  // Marks do not change dues, so a stored dues check saves the read of that student's balance.
  const reusedDuesChecks = storedStatuses.map((status) =>
    cause === 'marks' ? status?.checks.find((check) => check.kind === 'dues') : undefined,
  );
  const balanceIds = studentIds.filter(
    (_, index) => rules.requiresNoOverdue && !reusedDuesChecks[index],
  );
  const balanceById = zipObject(
    balanceIds,
    await readDocuments(
      transaction,
      balanceIds.map((id) => studentBalanceCollection.getDocumentPath(institutionId, id)),
    ),
  );

  const missingIds = reportIds.filter((_, index) => !storedStatuses[index]);
  const getOverridePath = (id: string): DocumentPath<EligibilityOverride> =>
    suspendedOverrideCollection.getDocumentPath(institutionId, id);
  const suspendedOverrideById = zipObject(
    missingIds,
    await readDocuments(transaction, missingIds.map(getOverridePath)),
  );

  reportIds.forEach((id, index) => {
    const reference = getReference(eligibilityStatusCollection.getDocumentPath(institutionId, id));
    const student = students[index];
    const storedStatus = storedStatuses[index];
    const courses = Object.values(reports[index]?.resultByCourseId ?? {});
    // Removal withdraws a student from open courses only, so they stay in a term that is reopened.
    if (!student || courses.length === 0) {
      if (storedStatus) transaction.delete(reference);
      if (storedStatus?.override) {
        transaction.set(getReference(getOverridePath(id)), storedStatus.override);
      }
      return;
    }
    const suspendedOverride = suspendedOverrideById[id];
    if (suspendedOverride) transaction.delete(getReference(getOverridePath(id)));
    const checks = evaluateRules(rules, institution.settings.minAttendancePct, {
      courses,
      overduePaise:
        reusedDuesChecks[index]?.overduePaise ??
        getOverdueBalancePaise(balanceById[student.id], today),
    });
    const status: EligibilityStatus = {
      id,
      termId,
      studentId: student.id,
      name: student.name,
      rollNumber: student.rollNumber ?? '',
      programmeId: student.programmeId,
      section: student.section,
      ...decideEligibility(checks, storedStatus?.override ?? suspendedOverride ?? null),
    };
    if (!isEqual(status, storedStatus)) transaction.set(reference, status);
  });
}

/**
 * Rewrites the students' statuses for an open term. Every input is read in the transaction that
 * writes, so calls may overlap, repeat and arrive in any order.
 */
export async function refreshEligibility(
  dependencies: Dependencies,
  refresh: EligibilityRefresh,
): Promise<void> {
  const database = getFirestore();
  if (refresh.studentIds.length === 0) return;
  if (refresh.cause === 'marks') {
    const { customRules } = await readEligibilityRules(database, refresh.institutionId);
    if (!customRules.some(({ metric }) => metric === 'internalMarks')) return;
  }
  await Promise.all(
    chunk(uniq(refresh.studentIds), STUDENTS_PER_TRANSACTION).map((studentIds) =>
      database.runTransaction(
        (transaction) =>
          refreshStatuses(transaction, { ...refresh, studentIds }, dependencies.getNow()),
        { maxAttempts: MAX_ATTEMPT_COUNT },
      ),
    ),
  );
}
