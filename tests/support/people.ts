import type { CommandInput } from '@sopan/domain/commands/commandTable';
import type { UploadedFile } from '@sopan/domain/files/types';
import type { PersonInput } from '@sopan/domain/people/schemas';
import {
  type AccessGrant,
  accessGrantCollection,
  type Membership,
  membershipCollection,
} from '@sopan/domain/people/types';
import { membershipChangeCollection } from '@sopan/functions/access/saveMemberships';
import { pick } from 'es-toolkit';

import type { College, Member } from './college';
import { runCommand } from './commands';
import { readStoredDocument, readStoredDocuments, waitForDocument } from './database';
import { waitUntil } from './waitUntil';

type MemberKey = Pick<Membership, 'institutionId' | 'id'>;

export function readMembership(
  { institutionId, id }: MemberKey,
  isReady?: (membership: Membership) => boolean,
): Promise<Membership> {
  return waitForDocument(membershipCollection.getDocumentPath(institutionId, id), isReady);
}

export function readGrant({ institutionId, userId }: Member): Promise<AccessGrant | undefined> {
  return readStoredDocument(accessGrantCollection.getDocumentPath(institutionId, userId));
}

/** By default a student without an e-mail. */
export function buildInvitation(
  { programme }: College,
  fields: Partial<CommandInput<'invitePerson'>> = {},
): CommandInput<'invitePerson'> {
  return {
    role: 'student',
    name: 'Gautam Das',
    email: null,
    rollNumber: 'CS900',
    programmeId: programme.id,
    batch: '2025',
    section: 'B',
    mentorId: null,
    childId: null,
    ...fields,
  };
}

export async function invitePerson(
  college: College,
  fields: Partial<CommandInput<'invitePerson'>> = {},
): Promise<Membership> {
  const input = buildInvitation(college, fields);
  const { membershipId } = await runCommand(college.admin, 'invitePerson', input);
  return readMembership({ institutionId: college.institutionId, id: membershipId });
}

export function updatePerson(
  { admin }: College,
  member: Membership,
  fields: Partial<PersonInput>,
): Promise<null> {
  return runCommand(admin, 'updatePerson', {
    ...pick(member, ['role', 'name', 'email', 'rollNumber', 'programmeId', 'batch', 'section']),
    membershipId: member.id,
    mentorId: member.mentor?.id ?? null,
    ...fields,
  });
}

export function buildRosterFile(lines: string[]): UploadedFile {
  return { fileName: 'roster.csv', base64: Buffer.from(lines.join('\n')).toString('base64') };
}

/** Resolves once every area has handled the membership changes that are already saved. */
export async function waitForMembershipChanges(institutionId: string): Promise<void> {
  const path = membershipChangeCollection.getPath(institutionId);
  await waitUntil(async () => (await readStoredDocuments(path)).length === 0);
}
