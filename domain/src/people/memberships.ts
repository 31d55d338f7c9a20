import { uniq } from 'es-toolkit';

import type { AccessGrant, Membership } from './types';

const MAX_PREFIX_LENGTH = 20;

type RequiredMembershipFields = Pick<
  Membership,
  'id' | 'institutionId' | 'role' | 'name' | 'createdAt'
>;

export function buildMembership(
  fields: RequiredMembershipFields & Partial<Membership>,
): Membership {
  return {
    status: 'invited',
    userId: null,
    email: null,
    searchPrefixes: [],
    invitationStatus: null,
    rollNumber: null,
    programmeId: null,
    batch: null,
    section: null,
    mentor: null,
    parentIds: [],
    linkedStudents: [],
    menteeIds: [],
    ...fields,
  };
}

/** The form of typed text that is matched against `searchPrefixes`. */
export function normalizeSearchText(text: string): string {
  const words = text.toLowerCase().split(/[\s,.]+/);
  return [...words.filter(Boolean).join(' ')].slice(0, MAX_PREFIX_LENGTH).join('');
}

/** Every prefix of each text, starting at each of its words: "ra" and "aditi r" find Aditi Rao. */
export function buildSearchPrefixes(texts: (string | null)[]): string[] {
  const suffixes = texts.flatMap((text) => {
    const words = text?.split(/[\s,.]+/) ?? [];
    return words.map((_, index) => [...normalizeSearchText(words.slice(index).join(' '))]);
  });
  return uniq(
    suffixes.flatMap((characters) =>
      characters.map((_, index) => characters.slice(0, index + 1).join('')),
    ),
  );
}

/** `activeMemberships` are one user's memberships of one institution. */
export function buildAccessGrant(activeMemberships: Membership[]): AccessGrant {
  return {
    membershipIdByRole: Object.fromEntries(activeMemberships.map(({ role, id }) => [role, id])),
    membershipIds: activeMemberships.map(({ id }) => id),
    familyStudentIds: activeMemberships.flatMap((membership) =>
      membership.role === 'student'
        ? [membership.id]
        : membership.linkedStudents.map(({ id }) => id),
    ),
    mentoredStudentIds: activeMemberships.flatMap(({ menteeIds }) => menteeIds),
  };
}

/** Takes the membership from its current holder; `email`'s owner gets it when they sign in. */
export function changeEmail(membership: Membership, email: string | null): Membership {
  if (email === membership.email) return membership;
  const status = membership.status === 'removed' ? 'removed' : 'invited';
  return { ...membership, email, status, userId: null, invitationStatus: null };
}

/** Parent links are kept for a restore; mentoring ends. */
export function markRemoved(membership: Membership): Membership {
  return {
    ...membership,
    status: 'removed',
    userId: null,
    invitationStatus: null,
    mentor: null,
    menteeIds: [],
  };
}

/** "Aditi Rao (24CS001)", or the name alone. */
export function formatPerson({
  name,
  rollNumber,
}: Pick<Membership, 'name' | 'rollNumber'>): string {
  return rollNumber ? `${name} (${rollNumber})` : name;
}

/** One phrase for each field that differs, for the import preview and the audit log. */
export function describeChanges(previous: Membership, next: Membership): string[] {
  const fields: [label: string, previousValue: string | null, nextValue: string | null][] = [
    ['name', previous.name, next.name],
    ['e-mail', previous.email, next.email],
    ['roll number', previous.rollNumber, next.rollNumber],
    ['batch', previous.batch, next.batch],
    ['section', previous.section, next.section],
    ['mentor', previous.mentor?.name ?? null, next.mentor?.name ?? null],
  ];
  const phrases = fields
    .filter(([, previousValue, nextValue]) => previousValue !== nextValue)
    .map(([label, previousValue, nextValue]) =>
      previousValue === null
        ? `${label} set to ${nextValue}`
        : `${label} from ${previousValue} to ${nextValue ?? 'none'}`,
    );
  return previous.programmeId === next.programmeId ? phrases : [...phrases, 'programme changed'];
}
