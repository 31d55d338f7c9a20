import type { ActionSubject } from '@sopan/domain/actions/subjects';

export type ActionsRoutes = {
  ActionDetail: { actionId: string };
  ActionForm: { subject?: ActionSubject; title?: string; ownerId?: string } | undefined;
};
