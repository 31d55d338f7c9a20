export type AccountRoutes = {
  PrivacyNotice: undefined;
  DeleteAccount: undefined;
  DataExport: undefined;
};
