import {
  ELIGIBILITY_RULES_ID,
  type EligibilityFilter,
  type EligibilityRules,
  eligibilityRulesCollection,
  type EligibilityStatus,
  eligibilityStatusCollection,
  listFilterConditions,
} from '@sopan/domain/eligibility/types';
import { getStudentReportId } from '@sopan/domain/reports/types';

import {
  type CountDescriptor,
  describeCount,
  describeDocument,
  describeQuery,
  type DocumentDescriptor,
  type Filter,
  type QueryDescriptor,
} from './reads/descriptors';

const PAGE_SIZE = 30;

function buildFilters(filter: EligibilityFilter): Filter<EligibilityStatus>[] {
  return listFilterConditions(filter).map(([fieldName, value]) => [fieldName, '==', value]);
}

/** Missing until an admin saves the rules. */
export function describeEligibilityRules(
  institutionId: string,
): DocumentDescriptor<EligibilityRules> {
  return describeDocument(
    eligibilityRulesCollection.getDocumentPath(institutionId, ELIGIBILITY_RULES_ID),
  );
}

/** For admins, the student and linked parents. Missing without an enrolment in the term. */
export function describeEligibilityStatus(
  institutionId: string,
  termId: string,
  studentId: string,
): DocumentDescriptor<EligibilityStatus> {
  const statusId = getStudentReportId(termId, studentId);
  return describeDocument(eligibilityStatusCollection.getDocumentPath(institutionId, statusId));
}

/** For admins, in roll-number order. */
export function describeEligibilityStatuses(
  institutionId: string,
  filter: EligibilityFilter,
): QueryDescriptor<EligibilityStatus> {
  return describeQuery(eligibilityStatusCollection.getPath(institutionId), {
    where: buildFilters(filter),
    orderBy: [['rollNumber', 'asc']],
    limit: PAGE_SIZE,
  });
}

export function describeEligibilityCount(
  institutionId: string,
  filter: EligibilityFilter,
): CountDescriptor {
  return describeCount(eligibilityStatusCollection.getPath(institutionId), buildFilters(filter));
}
