import type { CollectionPath, DocumentPath } from '@sopan/domain/paths';
import type { OrderByDirection, WhereFilterOp } from 'firebase/firestore';

type FieldName<Data> = (keyof Data & string) | `${keyof Data & string}.${string}`;
type FilterValue = string | number | boolean | null;

export type Filter<Data> = readonly [
  fieldName: FieldName<Data>,
  operator: WhereFilterOp,
  value: FilterValue | readonly FilterValue[],
];

export type Ordering<Data> = readonly [fieldName: FieldName<Data>, direction: OrderByDirection];

type AnyDocument = Record<string, unknown>;

export interface DocumentDescriptor<Data> {
  kind: 'document';
  path: DocumentPath<Data>;
}

export interface QueryDescriptor<Data> {
  kind: 'query';
  path: CollectionPath<Data>;
  where: Filter<AnyDocument>[];
  orderBy: Ordering<AnyDocument>[];
  /** Stores the result in a compact form, for data that is too large as plain JSON. */
  cacheCodec?: 'studentRecords';
  limit: number;
}

export interface CountDescriptor {
  kind: 'count';
  path: string;
  where: Filter<AnyDocument>[];
}

/** A read as plain JSON, which is also its key in the cache. */
export type ReadDescriptor =
  DocumentDescriptor<unknown> | QueryDescriptor<unknown> | CountDescriptor;

/** A missing document is null. */
export type DataOf<Descriptor> =
  Descriptor extends DocumentDescriptor<infer Data>
    ? Data | null
    : Descriptor extends QueryDescriptor<infer Data>
      ? Data[]
      : number;

interface QueryOptions<Data> {
  where?: Filter<NoInfer<Data>>[];
  orderBy?: Ordering<NoInfer<Data>>[];
  /** For `usePagedQuery`, the page size. */
  limit: number;
}

export function describeDocument<Data>(path: DocumentPath<Data>): DocumentDescriptor<Data> {
  return { kind: 'document', path };
}

export function describeQuery<Data>(
  path: CollectionPath<Data>,
  { where = [], orderBy = [], limit }: QueryOptions<Data>,
): QueryDescriptor<Data> {
  return { kind: 'query', path, where, orderBy, limit };
}

export function describeCount<Data>(
  path: CollectionPath<Data>,
  where: Filter<NoInfer<Data>>[] = [],
): CountDescriptor {
  return { kind: 'count', path, where };
}
