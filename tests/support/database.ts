import type { CollectionPath, DocumentPath } from '@sopan/domain/paths';
import { getCollection, getReference } from '@sopan/functions/database';

import { connectAdminApp } from '../../dev/emulators/adminApp';
import { waitUntil } from './waitUntil';

export { waitForJob } from '../../dev/fixtures/jobs';

connectAdminApp();

// These helpers use the Admin SDK, so they bypass the rules.

export async function readStoredDocument<Data>(
  path: DocumentPath<Data>,
): Promise<Data | undefined> {
  return (await getReference(path).get()).data();
}

export async function readStoredDocuments<Data>(path: CollectionPath<Data>): Promise<Data[]> {
  const { docs } = await getCollection(path).get();
  return docs.map((document) => document.data());
}

export async function writeStoredDocument<Data>(
  path: DocumentPath<Data>,
  data: NoInfer<Data>,
): Promise<void> {
  await getReference<object>(path as string).set(data as object);
}

export async function updateStoredDocument<Data>(
  path: DocumentPath<Data>,
  fields: Partial<NoInfer<Data>>,
): Promise<void> {
  await getReference<object>(path as string).update(fields);
}

export function waitForDocument<Data>(
  path: DocumentPath<Data>,
  isReady: (data: Data) => boolean = () => true,
): Promise<Data> {
  return waitUntil(async () => {
    const data = await readStoredDocument(path);
    if (data !== undefined && isReady(data)) return data;
    throw new Error(`path=${path} is not ready: ${JSON.stringify(data)?.slice(0, 2000)}`);
  });
}
