import { MAX_TERM_COUNT } from '@sopan/domain/institution/schemas';
import {
  type Institution,
  institutionCollection,
  type Term,
  termCollection,
} from '@sopan/domain/institution/types';
import {
  type Membership,
  membershipCollection,
  type MembershipSummary,
  membershipSummaryCollection,
} from '@sopan/domain/people/types';

import {
  describeDocument,
  describeQuery,
  type DocumentDescriptor,
  type QueryDescriptor,
} from './reads/descriptors';

const MAX_MEMBERSHIP_COUNT = 50;

export function describeMembershipSummaries(userId: string): QueryDescriptor<MembershipSummary> {
  return describeQuery(membershipSummaryCollection.getPath(userId), {
    limit: MAX_MEMBERSHIP_COUNT,
  });
}

export function describeOwnMembership(summary: MembershipSummary): DocumentDescriptor<Membership> {
  return describeDocument(membershipCollection.getDocumentPath(summary.institutionId, summary.id));
}

export function describeInstitution(institutionId: string): DocumentDescriptor<Institution> {
  return describeDocument(institutionCollection.getDocumentPath(institutionId));
}

/** Newest first. */
export function describeTerms(institutionId: string): QueryDescriptor<Term> {
  return describeQuery(termCollection.getPath(institutionId), {
    orderBy: [['startDate', 'desc']],
    limit: MAX_TERM_COUNT,
  });
}
