import { getApps, initializeApp } from 'firebase-admin/app';

import { getEmulatorEnvironment } from './addresses';

/** Points the default Admin SDK app, which the product's server code uses, at the emulators. */
export function connectAdminApp(): void {
  if (getApps().length > 0) return;
  Object.assign(process.env, getEmulatorEnvironment());
  initializeApp({ projectId: process.env.SOPAN_PROJECT_ID ?? process.env.GCLOUD_PROJECT });
}
