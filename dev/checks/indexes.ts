import { isEqual, uniqWith } from 'es-toolkit';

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
    (usedIndex) => !declaredIndexes.some((declaredIndex) => isEqual(declaredIndex, usedIndex)),
  );
}

export function describeIndex({ collectionGroup, queryScope, fields }: Index): string {
  const fieldList = fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${fieldList.join(', ')}`;
}
