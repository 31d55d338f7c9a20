import type { Device } from '@sopan/domain/notifications/types';
import { createId } from '@sopan/functions/database';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { createCollege } from '../support/college';
import { writeStoredDocument } from '../support/database';
import { assertFails, assertSucceeds, getDatabaseAs } from '../support/rules';

const owner = { userId: createId() };
const otherUser = { userId: createId() };
const notificationsPath = `users/${owner.userId}/notifications`;
const notificationPath = `${notificationsPath}/first`;
const device: Device = {
  ...owner,
  platform: 'ios',
  token: 'a1:b2-c_3',
  isEnabled: true,
  registeredAt: 1,
};
const devicePath = `users/${owner.userId}/devices/${device.token}`;

beforeAll(() => writeStoredDocument(notificationPath, { title: 'New marks', isRead: false }));

describe('notifications', () => {
  test('are listed by their owner only', async () => {
    await assertSucceeds(getDocs(collection(getDatabaseAs(owner), notificationsPath)));
    await assertFails(getDocs(collection(getDatabaseAs(otherUser), notificationsPath)));
    await assertFails(getDocs(collection(getDatabaseAs(null), notificationsPath)));
  });

  test('are marked read by their owner only', async () => {
    await assertSucceeds(updateDoc(doc(getDatabaseAs(owner), notificationPath), { isRead: true }));
    await assertFails(updateDoc(doc(getDatabaseAs(otherUser), notificationPath), { isRead: true }));
  });

  test.each([{ title: 'Changed' }, { isRead: 'yes' }])('refuse the change %j', (fields) =>
    assertFails(updateDoc(doc(getDatabaseAs(owner), notificationPath), fields)),
  );

  test('are neither created nor deleted by a client', async () => {
    await assertFails(
      setDoc(doc(getDatabaseAs(owner), `${notificationsPath}/new`), { isRead: true }),
    );
    await assertFails(deleteDoc(doc(getDatabaseAs(owner), notificationPath)));
  });

  test('have an outbox that even an admin cannot read or write', async () => {
    const { admin, institutionId } = await createCollege({ studentCount: 1 });
    const events = collection(
      getDatabaseAs(admin),
      `institutions/${institutionId}/notificationEvents`,
    );

    await assertFails(getDocs(events));
    await assertFails(setDoc(doc(events), {}));
  });
});

describe('devices', () => {
  test('are written and deleted by their owner only', async () => {
    await assertSucceeds(setDoc(doc(getDatabaseAs(owner), devicePath), device));
    await assertFails(setDoc(doc(getDatabaseAs(otherUser), devicePath), device));
    await assertFails(deleteDoc(doc(getDatabaseAs(otherUser), devicePath)));
    await assertSucceeds(deleteDoc(doc(getDatabaseAs(owner), devicePath)));
  });

  test("refuse another user's id, which would subscribe to their pushes", () =>
    assertFails(setDoc(doc(getDatabaseAs(owner), devicePath), { ...device, ...otherUser })));

  test.each([{ token: 'other' }, { platform: 'web' }, { note: 'extra' }])('refuse %j', (fields) =>
    assertFails(setDoc(doc(getDatabaseAs(owner), devicePath), { ...device, ...fields })),
  );

  test('cannot be listed across users', () =>
    assertFails(getDocs(collectionGroup(getDatabaseAs(owner), 'devices'))));
});
