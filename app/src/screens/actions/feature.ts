import { MANAGING_ROLES } from '@sopan/domain/actions/commands';

import type { Feature } from '../../navigation/feature';
import { ActionDetailScreen } from './ActionDetailScreen';
import { ActionEditScreen } from './ActionEditScreen';
import { ActionFormScreen } from './ActionFormScreen';
import { ActionsTab } from './ActionsTab';
import { NextStepCard } from './NextStepCard';
import { OpenActionsCard } from './OpenActionsCard';
import { RecommendationsScreen } from './RecommendationsScreen';

export const actionsFeature: Feature = {
  screens: {
    ActionDetail: { component: ActionDetailScreen, moduleName: 'actions' },
    ActionForm: { component: ActionFormScreen, roles: MANAGING_ROLES, moduleName: 'actions' },
    ActionEdit: { component: ActionEditScreen, roles: MANAGING_ROLES, moduleName: 'actions' },
    Recommendations: { component: RecommendationsScreen },
  },
  tabs: { Actions: { component: ActionsTab, moduleName: 'actions' } },
  homeCards: { openActions: OpenActionsCard, nextStep: NextStepCard },
};
