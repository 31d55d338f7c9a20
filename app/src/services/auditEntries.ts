import {
  type AuditCategory,
  type AuditEntry,
  auditEntryCollection,
} from '@sopan/domain/audit/types';

import { describeQuery, type Filter, type QueryDescriptor } from './reads/descriptors';

const PAGE_SIZE = 40;

export interface AuditFilter {
  category: AuditCategory | null;
  actorId: string | null;
  /** Epoch milliseconds; only earlier entries match. */
  before: number | null;
}

/** Newest first. */
export function describeAuditEntries(
  institutionId: string,
  { category, actorId, before }: AuditFilter,
): QueryDescriptor<AuditEntry> {
  const where: Filter<AuditEntry>[] = [];
  if (category !== null) where.push(['category', '==', category]);
  if (actorId !== null) where.push(['actor.id', '==', actorId]);
  if (before !== null) where.push(['createdAt', '<', before]);
  return describeQuery(auditEntryCollection.getPath(institutionId), {
    where,
    orderBy: [['createdAt', 'desc']],
    limit: PAGE_SIZE,
  });
}
