import { randomInt } from 'node:crypto';

import { createNotFoundError } from '@sopan/domain/errors';
import type { CollectionPath, DocumentPath } from '@sopan/domain/paths';
import {
  type CollectionReference,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  getFirestore,
  type SetOptions,
} from 'firebase-admin/firestore';

const ID_ALPHABET = '0123456789abcdefghijklmnopqrstuvwxyz';
const ID_LENGTH = 12;

/** A transaction or a batch. */
export interface Writer {
  set(reference: DocumentReference, data: DocumentData, options?: SetOptions): unknown;
  delete(reference: DocumentReference): unknown;
}

/** A transaction, or `getFirestore()` for a read that takes no lock. */
export interface Reader {
  getAll(...references: DocumentReference[]): Promise<DocumentSnapshot[]>;
}

/** Short, because rosters and reports hold thousands of ids as map keys. */
export function createId(): string {
  return Array.from({ length: ID_LENGTH }, () => ID_ALPHABET[randomInt(ID_ALPHABET.length)]).join(
    '',
  );
}

export function getReference<Data>(path: DocumentPath<Data>): DocumentReference<Data> {
  return getFirestore().doc(path) as DocumentReference<Data>;
}

export function getCollection<Data>(path: CollectionPath<Data>): CollectionReference<Data> {
  return getFirestore().collection(path) as CollectionReference<Data>;
}

/** One round trip. The result has the order of `paths`, with undefined for a missing document. */
export async function readDocuments<Data>(
  reader: Reader,
  paths: DocumentPath<Data>[],
): Promise<(Data | undefined)[]> {
  if (paths.length === 0) return [];
  const snapshots = await reader.getAll(...paths.map((path) => getFirestore().doc(path)));
  return snapshots.map((snapshot) => snapshot.data() as Data | undefined);
}

export async function readDocument<Data>(
  reader: Reader,
  path: DocumentPath<Data>,
): Promise<Data | undefined> {
  const [data] = await readDocuments(reader, [path]);
  return data;
}

export async function requireDocument<Data>(
  reader: Reader,
  path: DocumentPath<Data>,
  noun: string,
): Promise<Data> {
  const data = await readDocument(reader, path);
  if (data === undefined) throw createNotFoundError(noun, `path=${path}`);
  return data;
}
