import { type Programme, programmeCollection } from '@sopan/domain/institution/types';

import { getCollection } from '../database';

/** Takes no lock. */
export async function readProgrammes(institutionId: string): Promise<Programme[]> {
  const { docs } = await getCollection(programmeCollection.getPath(institutionId)).get();
  return docs.map((document) => document.data());
}
