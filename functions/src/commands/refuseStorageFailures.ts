import { RefusalError } from '@sopan/domain/errors';
import { logger } from 'firebase-functions';

import type { FileStore } from '../dependencies';

function refuseRequest(error: unknown): never {
  logger.error('a fileStore request failed', error);
  throw new RefusalError('unavailable', 'a fileStore request failed', {
    userMessage: "Files aren't available right now. Nothing was changed. Try again in a minute.",
  });
}

/** An internal error would tell the user to check their own connection. */
export function refuseStorageFailures(fileStore: FileStore): FileStore {
  return {
    writeFile: (...args) => fileStore.writeFile(...args).catch(refuseRequest),
    readFile: (...args) => fileStore.readFile(...args).catch(refuseRequest),
    deleteFile: (...args) => fileStore.deleteFile(...args).catch(refuseRequest),
    createDownloadUrl: (...args) => fileStore.createDownloadUrl(...args).catch(refuseRequest),
  };
}
