export type PeopleRoutes = {
  People: undefined;
  PersonDetail: { membershipId: string };
  AuditLog: undefined;
};
