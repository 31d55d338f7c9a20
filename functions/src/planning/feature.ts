import {
  deleteAssessmentGroup,
  saveAssessment,
  saveAssessmentGroup,
} from '@sopan/domain/planning/assessmentEdits';
import type { planningCommands } from '@sopan/domain/planning/commands';
import { addItems, deleteChoiceGroup, saveChoiceGroup } from '@sopan/domain/planning/itemEdits';
import { deleteOutcome, saveOutcome } from '@sopan/domain/planning/outcomeEdits';

import { createId } from '../database';
import type { ServerFeature } from '../serverFeature';
import { copyCoursePlan } from './copyCoursePlan';
import { deleteAssessment, deleteItem } from './deleteItems';
import { lockAssessment, reopenAssessment } from './locking';
import { editPlan } from './planDocuments';
import { setMappingStrengths } from './setMappingStrengths';
import { updateItem } from './updateItem';

export const planningFeature: ServerFeature<typeof planningCommands> = {
  handlers: {
    saveCourseOutcome: async (context, { courseId, original, ...fields }) => {
      const id = original?.id ?? createId();
      await editPlan(context, courseId, (plan) => saveOutcome(plan, { id, fields, original }));
      return { coId: id };
    },
    deleteCourseOutcome: (context, { courseId, coId }) =>
      editPlan(context, courseId, (plan) => deleteOutcome(plan, coId)),
    setMappingStrengths,

    saveAssessment: async (context, { courseId, original, ...fields }) => {
      const id = original?.id ?? createId();
      await editPlan(context, courseId, (plan) => saveAssessment(plan, { id, fields, original }));
      return { assessmentId: id };
    },
    deleteAssessment,
    saveAssessmentGroup: async (context, { courseId, original, ...fields }) => {
      const id = original?.id ?? createId();
      await editPlan(context, courseId, (plan) =>
        saveAssessmentGroup(plan, { id, fields, original }),
      );
      return { groupId: id };
    },
    deleteAssessmentGroup: (context, { courseId, groupId }) =>
      editPlan(context, courseId, (plan) => deleteAssessmentGroup(plan, groupId)),

    addItems: async (context, { courseId, assessmentId, items }) => {
      const newItems = items.map((item) => ({ ...item, id: createId() }));
      await editPlan(context, courseId, (plan) => addItems(plan, assessmentId, newItems));
      return { itemIds: newItems.map(({ id }) => id) };
    },
    updateItem,
    deleteItem,
    saveChoiceGroup: async (context, { courseId, assessmentId, original, ...fields }) => {
      const id = original?.id ?? createId();
      await editPlan(context, courseId, (plan) =>
        saveChoiceGroup(plan, assessmentId, { id, fields, original }),
      );
      return { choiceGroupId: id };
    },
    deleteChoiceGroup: (context, { courseId, assessmentId, choiceGroupId }) =>
      editPlan(context, courseId, (plan) => deleteChoiceGroup(plan, assessmentId, choiceGroupId)),

    copyCoursePlan,
    lockAssessment,
    reopenAssessment,
  },
};
