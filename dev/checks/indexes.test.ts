import {
  findFieldExemptions,
  findMissingIndexes,
  type Index,
  type IndexConfig,
  normalizeIndex,
} from './indexes';

const name = 'projects/demo/databases/(default)/collectionGroups/dues/indexes/_';
const status = { fieldPath: 'status', order: 'ASCENDING' } as const;
const dueDate = { fieldPath: 'dueDate', order: 'DESCENDING' } as const;
const descendingId = { fieldPath: '__name__', order: 'DESCENDING' } as const;
const index: Index = {
  collectionGroup: 'dues',
  queryScope: 'COLLECTION',
  fields: [status, dueDate],
};
const emptyConfig: IndexConfig = { indexes: [], fieldOverrides: [] };

test('drops the document id when it has the order of the last field', () => {
  const fields = [status, dueDate, descendingId];
  expect(normalizeIndex({ name, queryScope: 'COLLECTION', fields })).toEqual(index);
});

test('keeps the document id when it has the opposite order', () => {
  const fields = [status, descendingId];
  expect(normalizeIndex({ name, queryScope: 'COLLECTION', fields }).fields).toEqual(fields);
});

test('lists an undeclared index once', () => {
  expect(findMissingIndexes(emptyConfig, [index, { ...index }])).toEqual([index]);
});

test('needs no composite index for equality filters alone', () => {
  const fields = [{ fieldPath: 'role', order: 'ASCENDING' } as const, status];
  expect(findMissingIndexes(emptyConfig, [{ ...index, fields }])).toEqual([]);
});

test('accepts a declared composite index', () => {
  expect(findMissingIndexes({ ...emptyConfig, indexes: [index] }, [index])).toEqual([]);
});

test('accepts a collection-group index that a field override declares', () => {
  const queryScope = 'COLLECTION_GROUP';
  const fieldOverrides: IndexConfig['fieldOverrides'] = [
    { collectionGroup: 'dues', fieldPath: 'status', indexes: [{ order: 'ASCENDING', queryScope }] },
  ];
  const usedIndex: Index = { ...index, queryScope, fields: [status] };
  expect(findMissingIndexes({ indexes: [], fieldOverrides }, [usedIndex])).toEqual([]);
});

test.each([
  ['owner', 'owner.id', true],
  ['*', 'status', true],
  ['owner', 'ownerId', false],
])('an exemption of %s covers %s: %s', (exemptPath, fieldPath, isCovered) => {
  const fieldOverrides = [{ collectionGroup: 'dues', fieldPath: exemptPath, indexes: [] }];
  const exemptions = findFieldExemptions({ indexes: [], fieldOverrides }, 'dues', fieldPath);
  expect(exemptions).toEqual(isCovered ? fieldOverrides : []);
});
