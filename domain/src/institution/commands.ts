import * as yup from 'yup';

import { type CommandTable, defineCommand } from '../commands/defineCommand';
import { uploadedFileSchema } from '../files/types';
import type { JobReference } from '../jobs/types';
import { ROLES } from '../people/types';
import { idSchema } from '../schemas';
import type { DeletionImpact } from './deletion';
import { HOME_CARDS, type HomeCardId } from './homeCards';
import { NBA_OUTCOME_SET_NAMES } from './nbaOutcomes';
import {
  calculationSettingsSchema,
  institutionProfileSchema,
  programmeOutcomeSchema,
  programmeSchema,
  reasonSchema,
  termSchema,
} from './schemas';
import { MODULE_NAMES } from './types';

const roles = ['admin'] as const;
const HOME_CARD_IDS = Object.keys(HOME_CARDS) as HomeCardId[];
const termIdSchema = yup.object({ termId: idSchema });
const programmeIdSchema = yup.object({ programmeId: idSchema });
const outcomeIdSchema = yup.object({ programmeId: idSchema, outcomeId: idSchema });

export const institutionCommands = {
  saveInstitutionProfile: defineCommand()({ schema: institutionProfileSchema, roles }),
  saveLogo: defineCommand()({ schema: yup.object({ file: uploadedFileSchema }), roles }),
  removeLogo: defineCommand()({ schema: yup.object({}), roles }),
  /** The job's result is a `LevelChanges`. */
  previewSettings: defineCommand<JobReference>()({ schema: calculationSettingsSchema, roles }),
  /** Returns the job that recomputes the open terms, or null when nothing needs it. */
  saveSettings: defineCommand<JobReference | null>()({ schema: calculationSettingsSchema, roles }),
  setModuleEnabled: defineCommand()({
    schema: yup.object({
      moduleName: yup.string().required().oneOf(MODULE_NAMES, 'Choose a module.'),
      isEnabled: yup.boolean().required(),
    }),
    roles,
  }),
  saveCardOrder: defineCommand()({
    schema: yup.object({
      role: yup.string().required().oneOf(ROLES, 'Choose a role.'),
      cardIds: yup
        .array(yup.string().required().oneOf(HOME_CARD_IDS, 'Choose a card.'))
        .required()
        .max(HOME_CARD_IDS.length),
    }),
    roles,
  }),

  saveTerm: defineCommand<{ termId: string }>()({ schema: termSchema, roles }),
  closeTerm: defineCommand()({ schema: termIdSchema, roles }),
  /** The term is recomputed with the institution's current settings. */
  reopenTerm: defineCommand<JobReference>()({
    schema: termIdSchema.shape({ reason: reasonSchema }),
    roles,
  }),
  /** The course keeps the settings that its term froze. */
  reopenCourse: defineCommand()({
    schema: yup.object({ courseId: idSchema, reason: reasonSchema }),
    roles,
  }),
  freezeCourse: defineCommand()({ schema: yup.object({ courseId: idSchema }), roles }),
  recalculateTerm: defineCommand<JobReference>()({ schema: termIdSchema, roles }),
  previewTermDeletion: defineCommand<DeletionImpact>()({
    schema: termIdSchema,
    roles,
    storesResult: false,
  }),
  deleteTerm: defineCommand()({ schema: termIdSchema, roles }),

  saveProgramme: defineCommand<{ programmeId: string }>()({ schema: programmeSchema, roles }),
  previewProgrammeDeletion: defineCommand<DeletionImpact>()({
    schema: programmeIdSchema,
    roles,
    storesResult: false,
  }),
  deleteProgramme: defineCommand()({ schema: programmeIdSchema, roles }),
  saveProgrammeOutcome: defineCommand<{ outcomeId: string }>()({
    schema: programmeOutcomeSchema,
    roles,
  }),
  addNbaOutcomes: defineCommand()({
    schema: programmeIdSchema.shape({
      outcomeSet: yup.string().required().oneOf(NBA_OUTCOME_SET_NAMES, 'Choose one.'),
    }),
    roles,
  }),
  previewProgrammeOutcomeDeletion: defineCommand<DeletionImpact>()({
    schema: outcomeIdSchema,
    roles,
    storesResult: false,
  }),
  deleteProgrammeOutcome: defineCommand()({ schema: outcomeIdSchema, roles }),
} satisfies CommandTable;
