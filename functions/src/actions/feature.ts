import type { actionsCommands } from '@sopan/domain/actions/commands';

import { dismissFindings } from '../recommendations/dismissFindings';
import type { ServerFeature } from '../serverFeature';
import { addActionComment } from './addActionComment';
import { createAction } from './createAction';
import { getActionDraft } from './getActionDraft';
import { getActionFigure } from './getActionFigure';
import { refreshMemberActions } from './refreshActions';
import { setActionStatus } from './setActionStatus';
import { updateAction } from './updateAction';

export const actionsFeature: ServerFeature<typeof actionsCommands> = {
  handlers: {
    addActionComment,
    createAction,
    dismissFindings,
    getActionDraft,
    getActionFigure,
    setActionStatus,
    updateAction,
  },
  onMembershipsChanged: refreshMemberActions,
};
