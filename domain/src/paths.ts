/** A Firestore document path that carries the type of its document at compile time. */
export type DocumentPath<Data> = string & { readonly documentType?: Data };

/** A Firestore collection path that carries the type of its documents at compile time. */
export type CollectionPath<Data> = string & { readonly collectionType?: Data };

export interface CollectionDefinition<Data, ParentIds extends string[]> {
  getPath: (...parentIds: ParentIds) => CollectionPath<Data>;
  getDocumentPath: (...ids: [...ParentIds, string]) => DocumentPath<Data>;
}

export function defineCollection<Data, ParentIds extends string[]>(
  getPath: (...parentIds: ParentIds) => string,
): CollectionDefinition<Data, ParentIds> {
  return {
    getPath,
    getDocumentPath: (...ids) => `${getPath(...(ids.slice(0, -1) as ParentIds))}/${ids.at(-1)}`,
  };
}

/** Defines `institutions/{institutionId}/{collectionName}`. */
export function defineInstitutionCollection<Data>(
  collectionName: string,
): CollectionDefinition<Data, [institutionId: string]> {
  return defineCollection((institutionId) => `institutions/${institutionId}/${collectionName}`);
}
