import { type Cohort, cohortCollection, type CohortKey } from '@sopan/domain/people/cohorts';
import { MAX_MENTEE_COUNT } from '@sopan/domain/people/links';
import { normalizeSearchText } from '@sopan/domain/people/memberships';
import { type Membership, membershipCollection, type Role } from '@sopan/domain/people/types';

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
const MAX_COHORT_COUNT = 1000;
const COHORT_FIELD_NAMES = ['programmeId', 'batch', 'section'] as const;

/** `removed` is the only one that includes removed members. */
export type DirectoryView = 'current' | 'notSignedIn' | 'failedInvitations' | 'removed';

const STATUSES_BY_VIEW: Record<DirectoryView, Membership['status'][]> = {
  current: ['invited', 'active'],
  notSignedIn: ['invited'],
  failedInvitations: ['invited', 'active'],
  removed: ['removed'],
};

/** An omitted cohort field matches every value; null matches students without one. */
export interface DirectoryFilter extends Partial<CohortKey> {
  roles: readonly Role[];
  view?: DirectoryView;
  /** The start of any word of the name, or of the roll number. */
  searchText?: string;
}

function buildFilters(filter: DirectoryFilter): Filter<Membership>[] {
  const { roles, view = 'current', searchText = '' } = filter;
  const filters: Filter<Membership>[] = [
    ['role', 'in', roles],
    ['status', 'in', STATUSES_BY_VIEW[view]],
  ];
  if (view === 'failedInvitations') filters.push(['invitationStatus', '==', 'failed']);
  for (const fieldName of COHORT_FIELD_NAMES) {
    const value = filter[fieldName];
    if (value !== undefined) filters.push([fieldName, '==', value]);
  }
  const prefix = normalizeSearchText(searchText);
  if (prefix !== '') filters.push(['searchPrefixes', 'array-contains', prefix]);
  return filters;
}

/** For admins, the member, linked parents and the mentor. */
export function describeMembership(
  institutionId: string,
  membershipId: string,
): DocumentDescriptor<Membership> {
  return describeDocument(membershipCollection.getDocumentPath(institutionId, membershipId));
}

/**
 * For admins, in name order. The short results of a filtered search and of failed invitations are
 * unordered, because each ordered combination of filters would need its own index.
 */
export function describeDirectory(
  institutionId: string,
  filter: DirectoryFilter,
  limit = PAGE_SIZE,
): QueryDescriptor<Membership> {
  const where = buildFilters(filter);
  const hasFilter = (name: string): boolean => where.some(([fieldName]) => fieldName === name);
  const isUnordered =
    hasFilter('invitationStatus') || (hasFilter('searchPrefixes') && hasFilter('programmeId'));
  return describeQuery(membershipCollection.getPath(institutionId), {
    where,
    orderBy: isUnordered ? [] : [['name', 'asc']],
    limit,
  });
}

/** For admins. */
export function describeMemberCount(
  institutionId: string,
  filter: DirectoryFilter,
): CountDescriptor {
  return describeCount(membershipCollection.getPath(institutionId), buildFilters(filter));
}

/** For admins and that mentor; unordered. */
export function describeMentees(
  institutionId: string,
  mentorId: string,
): QueryDescriptor<Membership> {
  return describeQuery(membershipCollection.getPath(institutionId), {
    where: [['mentor.id', '==', mentorId]],
    limit: MAX_MENTEE_COUNT,
  });
}

/** For admins. Without `programmeId`, those of every programme. */
export function describeCohorts(
  institutionId: string,
  programmeId?: string,
): QueryDescriptor<Cohort> {
  return describeQuery(cohortCollection.getPath(institutionId), {
    where: programmeId === undefined ? [] : [['programmeId', '==', programmeId]],
    limit: MAX_COHORT_COUNT,
  });
}
