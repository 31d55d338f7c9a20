import { readFileSync } from 'node:fs';
import path from 'node:path';

import { isEqual, uniqWith } from 'es-toolkit';

import { ROOT_DIRECTORY } from '../directories';

export const INDEX_CONFIG_PATH = path.join(ROOT_DIRECTORY, 'firestore.indexes.json');

/** No query may sort by these fields or give them a range; `isServedByMerging` relies on it. */
export const EQUALITY_ONLY_FIELD_PATHS = [
  'feeHeadId',
  'invitationStatus',
  'programmeId',
  'recipient.id',
  'role',
  'status',
  'targetRole',
  'termId',
];

interface IndexField {
  fieldPath: string;
  order?: 'ASCENDING' | 'DESCENDING';
  arrayConfig?: 'CONTAINS';
}

type QueryScope = 'COLLECTION' | 'COLLECTION_GROUP';

export interface Index {
  collectionGroup: string;
  queryScope: QueryScope;
  fields: IndexField[];
}

/** The content of firestore.indexes.json. */
export interface IndexConfig {
  indexes: Index[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (Omit<IndexField, 'fieldPath'> & { queryScope: QueryScope })[];
  }[];
}

/** An entry of the emulator's `indexUsage` report. */
export interface ReportedIndex extends Omit<Index, 'collectionGroup'> {
  name: string;
}

export function readIndexConfig(): IndexConfig {
  return JSON.parse(readFileSync(INDEX_CONFIG_PATH, 'utf8'));
}

/** The overrides that leave `fieldPath` without a single-field index, as its own or a parent's. */
export function findFieldExemptions(
  { fieldOverrides }: IndexConfig,
  collectionId: string,
  fieldPath: string,
): IndexConfig['fieldOverrides'] {
  return fieldOverrides.filter(
    (override) =>
      override.collectionGroup === collectionId &&
      !override.indexes.some(({ queryScope }) => queryScope === 'COLLECTION') &&
      (override.fieldPath === '*' || `${fieldPath}.`.startsWith(`${override.fieldPath}.`)),
  );
}

/** Drops the final `__name__` field where Firestore implies it. */
export function normalizeIndex({ name, queryScope, fields }: ReportedIndex): Index {
  const impliedField = { fieldPath: '__name__', order: fields.at(-2)?.order ?? 'ASCENDING' };
  return {
    collectionGroup: name.split('/').at(-3) ?? '',
    queryScope,
    fields:
      fields.length > 1 && isEqual(fields.at(-1), impliedField) ? fields.slice(0, -1) : fields,
  };
}

/** A single-field index is declared in `fieldOverrides`, and any other in `indexes`. */
export function isSingleFieldIndex({ fields }: Index): boolean {
  return fields.length === 1 && fields[0]?.fieldPath !== '__name__';
}

/**
 * The emulator also reports a query that has only equality filters, which Firestore serves by
 * merging single-field indexes. A sort or range field would be the last one.
 */
function isServedByMerging({ queryScope, fields }: Index): boolean {
  const { fieldPath = '', arrayConfig } = fields.at(-1) ?? {};
  const isEquality = arrayConfig !== undefined || EQUALITY_ONLY_FIELD_PATHS.includes(fieldPath);
  return queryScope === 'COLLECTION' && isEquality;
}

export function findMissingIndexes(config: IndexConfig, usedIndexes: Index[]): Index[] {
  const singleFieldIndexes = config.fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes.map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
  );
  const declaredIndexes = [...config.indexes, ...singleFieldIndexes];
  return uniqWith(usedIndexes, isEqual).filter(
    (usedIndex) =>
      !isServedByMerging(usedIndex) &&
      !declaredIndexes.some((declaredIndex) => isEqual(declaredIndex, usedIndex)),
  );
}

export function describeIndex({ collectionGroup, queryScope, fields }: Index): string {
  const fieldList = fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${fieldList.join(', ')}`;
}
