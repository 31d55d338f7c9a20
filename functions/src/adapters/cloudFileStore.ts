import type { Storage } from 'firebase-admin/storage';

import type { FileStore } from '../dependencies';

/** Signing a URL needs the Service Account Token Creator role. */
export function createCloudFileStore(getBucket: () => ReturnType<Storage['bucket']>): FileStore {
  return {
    writeFile: (path, content, contentType) =>
      getBucket().file(path).save(content, { contentType, resumable: false }),

    async readFile(path) {
      const [content] = await getBucket().file(path).download();
      return content;
    },

    async deleteFile(path) {
      await getBucket().file(path).delete({ ignoreNotFound: true });
    },

    async createDownloadUrl(path, expiresAt) {
      const [url] = await getBucket()
        .file(path)
        .getSignedUrl({ version: 'v4', action: 'read', expires: expiresAt });
      return url;
    },
  };
}
