import { membershipCollection } from '@sopan/domain/people/types';
import { getCollection } from '@sopan/functions/database';
import type { Page } from 'playwright-core';

import { SEED_IDS } from '../../seed/ids';
import { buildStateScenes } from '../buildStateScenes';
import type { Scene } from '../scene';

const login = 'admin';
const ROSTER_LINES = [
  'Sl No,USN,Student Name,E-mail,Branch,Phone',
  '1,NEW001,Aarav Kamath,aarav@sopan.test,CSE,',
  '2,NEW002,Abhinaya Selvam,abhinaya@sopan.test,CSE,',
  '3,NEW003,Charu Bhat,charu@sopan.test,CSE,',
  '4,NEW004,Danish Ali,danish@sopan,CSE,',
  '5,NEW003,Ishita Roy,,CSE,',
  '6,NEW006,Jeevan Gowda,,Civil,',
];

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).filter({ visible: true }).last().click();
}

async function findMemberParams(name: string): Promise<{ membershipId: string | undefined }> {
  const members = getCollection(membershipCollection.getPath(SEED_IDS.institution));
  const { docs } = await members.where('name', '==', name).get();
  return { membershipId: docs[0]?.id };
}

async function previewRoster(page: Page): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /Choose a file/);
  const buffer = Buffer.from(ROSTER_LINES.join('\n'));
  await (await fileChooser).setFiles({ name: 'First year.csv', mimeType: 'text/csv', buffer });
  await page.getByText('First year.csv').waitFor();
  await pressButton(page, 'Preview');
  await page.getByText('Step 2 of 2').waitFor();
}

export const scenes: Scene[] = [
  { name: 'directory', login, route: 'People' },
  { name: 'directory-faculty', login, route: 'People', params: { role: 'faculty' } },
  { name: 'directory-empty', login: 'newadmin', route: 'People' },
  ...buildStateScenes({ name: 'directory', login, route: 'People' }),
  { name: 'student', login, route: 'PersonDetail', params: { membershipId: SEED_IDS.student } },
  {
    name: 'not-delivered',
    login,
    route: 'PersonDetail',
    params: () => findMemberParams('Dr. Leena Mathew'),
  },
  {
    name: 'removed',
    login,
    route: 'PersonDetail',
    params: () => findMemberParams('Prof. Vinod Shetty'),
  },
  {
    name: 'remove-faculty',
    login,
    route: 'PersonDetail',
    params: { membershipId: SEED_IDS.faculty },
    steps: async (page) => {
      await pressButton(page, 'Remove from college');
      await page.getByRole('alertdialog').waitFor();
    },
  },
  {
    name: 'link-parent',
    login,
    route: 'PersonDetail',
    params: { membershipId: SEED_IDS.strugglingStudent },
    steps: (page) => pressButton(page, 'Link a parent'),
  },
  { name: 'invite', login, route: 'InvitePerson' },
  {
    name: 'invite-errors',
    login,
    route: 'InvitePerson',
    steps: (page) => pressButton(page, 'Add student'),
  },
  { name: 'edit', login, route: 'EditPerson', params: { membershipId: SEED_IDS.student } },
  { name: 'failed-invitations', login, route: 'FailedInvitations' },
  { name: 'sections', login, route: 'Sections' },
  { name: 'import', login, route: 'RosterImport' },
  { name: 'import-preview', login, route: 'RosterImport', steps: previewRoster },
  { name: 'audit-log', login, route: 'AuditLog' },
  { name: 'audit-log-empty', login: 'newadmin', route: 'AuditLog' },
  { name: 'sections-empty', login: 'newadmin', route: 'Sections' },
  {
    name: 'long-name',
    login,
    route: 'PersonDetail',
    params: { membershipId: SEED_IDS.longNamedStudent },
  },
];
