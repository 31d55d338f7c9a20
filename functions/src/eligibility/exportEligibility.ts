import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { describeCheck, describeDecision } from '@sopan/domain/eligibility/describeChecks';
import {
  type EligibilityStatus,
  eligibilityStatusCollection,
  listFilterConditions,
  type RuleCheck,
} from '@sopan/domain/eligibility/types';
import type { FileLink } from '@sopan/domain/files/types';
import { type Term, termCollection } from '@sopan/domain/institution/types';
import { countApprovedDays, getExcusedLeave } from '@sopan/domain/leave/periods';
import { leaveRequestCollection } from '@sopan/domain/leave/types';
import { groupBy, keyBy, mapValues, uniq } from 'es-toolkit';
import { getFirestore, type Query } from 'firebase-admin/firestore';

import type { CommandContext } from '../commands/types';
import { getCollection, requireDocument } from '../database';
import { publishTable } from '../files/fileLinks';
import { readProgrammes } from '../institution/readProgrammes';

async function readExcusedDayCounts(
  institutionId: string,
  { startDate, endDate }: Term,
): Promise<Record<string, number>> {
  const period = { fromDate: startDate, toDate: endDate };
  const { docs } = await getCollection(leaveRequestCollection.getPath(institutionId))
    .where('status', '==', 'approved')
    .where('toDate', '>=', startDate)
    .get();
  const requests = getExcusedLeave(
    docs.map((document) => document.data()),
    period,
  );
  return mapValues(
    groupBy(requests, ({ applicant }) => applicant.id),
    (studentRequests) => countApprovedDays(studentRequests, period),
  );
}

/** A custom rule may be named like a built-in one. */
function getCheckHeading({ kind, name }: RuleCheck): string {
  return kind === 'custom' ? `Rule: ${name}` : name;
}

export async function exportEligibility(
  { dependencies, institution }: CommandContext,
  input: CommandInput<'exportEligibility'>,
): Promise<FileLink> {
  const termPath = termCollection.getDocumentPath(institution.id, input.termId);
  const term = await requireDocument(getFirestore(), termPath, 'term');
  const query = listFilterConditions(input).reduce<Query<EligibilityStatus>>(
    (partialQuery, [fieldName, value]) => partialQuery.where(fieldName, '==', value),
    getCollection(eligibilityStatusCollection.getPath(institution.id)),
  );
  const hasLeave = institution.enabledModules.includes('leave');
  const [{ docs }, programmes, dayCountByStudentId] = await Promise.all([
    query.orderBy('rollNumber').get(),
    readProgrammes(institution.id),
    hasLeave ? readExcusedDayCounts(institution.id, term) : null,
  ]);
  const statuses = docs.map((document) => document.data());
  const programmeById = keyBy(programmes, ({ id }) => id);
  const checkHeadings = uniq(statuses.flatMap(({ checks }) => checks.map(getCheckHeading)));

  const rows = statuses.map((status) => [
    status.rollNumber,
    status.name,
    programmeById[status.programmeId ?? '']?.code ?? null,
    status.section,
    describeDecision(status),
    status.reasons.join(', '),
    status.override && `${status.override.author.name}: ${status.override.note}`,
    ...checkHeadings.map((heading) => {
      const check = status.checks.find((candidate) => getCheckHeading(candidate) === heading);
      return check ? `${check.isMet ? 'Met' : 'Not met'}: ${describeCheck(check)}` : null;
    }),
    ...(dayCountByStudentId ? [dayCountByStudentId[status.studentId] ?? 0] : []),
  ]);
  const headings = [
    ...['Roll number', 'Name', 'Programme', 'Section', 'Status', 'Reasons', 'Override'],
    ...checkHeadings,
    ...(hasLeave ? ['Approved medical and duty leave (days)'] : []),
  ];
  const table = { name: `Eligibility ${term.name}`, rows: [headings, ...rows] };
  return publishTable(dependencies, institution.id, table, input.format);
}
