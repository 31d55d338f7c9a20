import { defineCollection, defineInstitutionCollection } from '../paths';

export const ROLES = ['admin', 'faculty', 'student', 'parent'] as const;

export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Management',
  faculty: 'Faculty',
  student: 'Student',
  parent: 'Parent',
};

/** A membership id with the name that the server copied beside it. */
export interface PersonReference {
  id: string;
  name: string;
}

export interface Membership {
  id: string;
  institutionId: string;
  role: Role;
  /** `invited` lasts until the first sign-in, and includes students who have no e-mail yet. */
  status: 'invited' | 'active' | 'removed';
  userId: string | null;
  /** Lower case. */
  email: string | null;
  name: string;
  /** For `array-contains` search; `saveMemberships` derives it. */
  searchPrefixes: string[];
  /** Null when there is no e-mail address or no invitation was requested. */
  invitationStatus: 'pending' | 'sent' | 'failed' | null;
  createdAt: number;

  // Students only.
  rollNumber: string | null;
  programmeId: string | null;
  batch: string | null;
  section: string | null;
  mentor: PersonReference | null;
  parentIds: string[];

  // Parents only.
  linkedStudents: PersonReference[];

  // Faculty only.
  menteeIds: string[];
}

/** What one user may read in one institution. Rules cannot query, so they look this up by uid. */
export interface AccessGrant {
  membershipIdByRole: Partial<Record<Role, string>>;
  membershipIds: string[];
  /** The user's own student membership and their linked children. */
  familyStudentIds: string[];
  mentoredStudentIds: string[];
}

/** One of a user's active memberships, for the membership picker. */
export interface MembershipSummary {
  id: string;
  institutionId: string;
  role: Role;
  name: string;
}

export interface UserProfile {
  email: string;
  displayName: string;
}

export const membershipCollection = defineInstitutionCollection<Membership>('memberships');
/** Keyed by uid. */
export const accessGrantCollection = defineInstitutionCollection<AccessGrant>('accessGrants');
export const userCollection = defineCollection<UserProfile, []>(() => 'users');
export const membershipSummaryCollection = defineCollection<MembershipSummary, [userId: string]>(
  (userId) => `users/${userId}/membershipSummaries`,
);
