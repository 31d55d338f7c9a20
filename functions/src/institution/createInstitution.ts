import {
  DATA_FORMAT_VERSION,
  DEFAULT_SETTINGS,
  type Institution,
  institutionCollection,
  MODULE_NAMES,
} from '@sopan/domain/institution/types';
import { buildMembership } from '@sopan/domain/people/memberships';
import type { Membership } from '@sopan/domain/people/types';
import { getFirestore } from 'firebase-admin/firestore';

import { findUserIds } from '../access/findUserIds';
import { saveMemberships } from '../access/saveMemberships';
import { createId, getReference } from '../database';

interface NewInstitution {
  id: string;
  name: string;
  adminName: string;
  /** Lower case. */
  adminEmail: string;
  createdAt: number;
}

/** Creates an empty institution with its first admin. The caller sends the invitation. */
export async function createInstitution({
  id,
  name,
  adminName,
  adminEmail,
  createdAt,
}: NewInstitution): Promise<{ institution: Institution; admin: Membership }> {
  const institution: Institution = {
    id,
    formatVersion: DATA_FORMAT_VERSION,
    name,
    logoPath: null,
    brandColor: null,
    timeZone: 'Asia/Kolkata',
    settings: DEFAULT_SETTINGS,
    isReviewed: false,
    enabledModules: [...MODULE_NAMES],
    cardOrderByRole: {},
    createdAt,
  };
  const userId = (await findUserIds([adminEmail])).get(adminEmail) ?? null;
  const admin = buildMembership({
    id: createId(),
    institutionId: id,
    role: 'admin',
    name: adminName,
    email: adminEmail,
    userId,
    status: userId ? 'active' : 'invited',
    createdAt,
  });
  await getFirestore().runTransaction(async (transaction) => {
    await saveMemberships(transaction, id, [admin]);
    transaction.create(getReference(institutionCollection.getDocumentPath(id)), institution);
  });
  return { institution, admin };
}
