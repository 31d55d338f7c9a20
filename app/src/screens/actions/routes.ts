import type { FindingSource } from '@sopan/domain/actions/commands';
import type { ActionSubject } from '@sopan/domain/actions/subjects';

export interface ActionPrefill {
  subject?: ActionSubject;
  title?: string;
  description?: string;
  ownerId?: string;
  source?: FindingSource;
}

export type ActionsRoutes = {
  ActionDetail: { actionId: string };
  ActionForm: ActionPrefill | undefined;
  ActionEdit: { actionId: string };
  Recommendations: undefined;
};
