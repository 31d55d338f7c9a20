import type { Role } from '@sopan/domain/people/types';

export type PeopleRoutes = {
  People: { role?: Role } | undefined;
  PersonDetail: { membershipId: string };
  /** With `childId`, the new parent is linked to that student. */
  InvitePerson: { role?: Role; childId?: string } | undefined;
  EditPerson: { membershipId: string };
  Sections: undefined;
  FailedInvitations: undefined;
  RosterImport: undefined;
  AuditLog: undefined;
};
