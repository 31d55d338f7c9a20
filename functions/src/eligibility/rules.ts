import { describeRules } from '@sopan/domain/eligibility/describeChecks';
import {
  ELIGIBILITY_RULES_ID,
  type EligibilityRules,
  eligibilityRulesCollection,
} from '@sopan/domain/eligibility/types';
import type { JobReference } from '@sopan/domain/jobs/types';
import { studentReportCollection } from '@sopan/domain/reports/types';
import { sum } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';

import type { CommandContext } from '../commands/types';
import { getCollection, getReference } from '../database';
import { readOpenTermIds } from '../institution/institutionDocuments';
import { type JobDefinition, startJob } from '../jobs/defineJob';
import { refreshEligibility } from './refreshEligibility';

const STUDENTS_PER_STEP = 300;

interface RulesCursor {
  termIndex: number;
  lastStudentId: string;
}

function queryTermReports(institutionId: string, termId: string): Query {
  return getCollection(studentReportCollection.getPath(institutionId)).where(
    'termId',
    '==',
    termId,
  );
}

async function countStudents(institutionId: string, termIds: string[]): Promise<number> {
  const snapshots = await Promise.all(
    termIds.map((termId) => queryTermReports(institutionId, termId).count().get()),
  );
  return sum(snapshots.map((snapshot) => snapshot.data().count));
}

export const applyRulesJob: JobDefinition<{ termIds: string[] }, RulesCursor, null> = {
  kind: 'applyEligibilityRules',
  async runStep({ dependencies, institution, job }, { termIds }, cursor) {
    const institutionId = institution.id;
    const { termIndex, lastStudentId } = cursor ?? { termIndex: 0, lastStudentId: '' };
    const termId = termIds[termIndex];
    const totalCount = cursor ? job.totalCount : await countStudents(institutionId, termIds);
    if (termId === undefined) return { doneCount: totalCount, totalCount, result: null };

    const { docs } = await queryTermReports(institutionId, termId)
      .where('studentId', '>', lastStudentId)
      .select('studentId')
      .limit(STUDENTS_PER_STEP)
      .get();
    const studentIds: string[] = docs.map((document) => document.get('studentId'));
    await refreshEligibility(dependencies, {
      institutionId,
      termId,
      studentIds,
      cause: 'attendance',
    });

    const nextStudentId = studentIds[STUDENTS_PER_STEP - 1];
    const nextCursor =
      nextStudentId === undefined
        ? { termIndex: termIndex + 1, lastStudentId: '' }
        : { termIndex, lastStudentId: nextStudentId };
    return { doneCount: job.doneCount + studentIds.length, totalCount, nextCursor };
  },
};

export async function saveEligibilityRules(
  context: CommandContext,
  rules: EligibilityRules,
): Promise<JobReference> {
  const { transaction, institution } = context;
  const termIds = await readOpenTermIds(institution.id);
  const path = eligibilityRulesCollection.getDocumentPath(institution.id, ELIGIBILITY_RULES_ID);
  transaction.set(getReference(path), rules);
  const descriptions = describeRules(rules, institution.settings.minAttendancePct);
  context.recordAudit(
    'settings',
    `Set the eligibility rules: ${descriptions.join('; ') || 'none'}.`,
  );
  return startJob(context, applyRulesJob, { termIds });
}
