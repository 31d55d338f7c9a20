import * as yup from 'yup';

import { type CommandTable, defineCommand } from '../commands/defineCommand';
import { uploadedFileSchema } from '../files/types';
import type { JobReference } from '../jobs/types';
import { idSchema } from '../schemas';
import type { RosterPreview } from './rosterTypes';
import {
  batchSchema,
  optionalIdSchema,
  personSchema,
  rosterDefaultsSchema,
  sectionSchema,
} from './schemas';

const roles = ['admin'] as const;
const membershipSchema = yup.object({ membershipId: idSchema });
const parentLinkSchema = yup.object({ studentId: idSchema, parentId: idSchema });
const rosterSchema = yup.object({ file: uploadedFileSchema, defaults: rosterDefaultsSchema });

export const peopleCommands = {
  invitePerson: defineCommand<{ membershipId: string }>()({
    schema: personSchema.shape({ childId: optionalIdSchema }),
    roles,
  }),
  updatePerson: defineCommand()({ schema: personSchema.shape({ membershipId: idSchema }), roles }),
  /** Returns the sentences that the confirmation shows; refused as the removal would be. */
  previewRemoval: defineCommand<{ consequences: string[] }>()({
    schema: membershipSchema,
    roles,
    storesResult: false,
  }),
  removePerson: defineCommand()({ schema: membershipSchema, roles }),
  restorePerson: defineCommand()({ schema: membershipSchema, roles }),
  linkParent: defineCommand()({ schema: parentLinkSchema, roles }),
  unlinkParent: defineCommand()({ schema: parentLinkSchema, roles }),
  assignSectionMentor: defineCommand<{ studentCount: number }>()({
    schema: yup.object({
      programmeId: optionalIdSchema,
      batch: batchSchema,
      section: sectionSchema,
      mentorId: idSchema,
    }),
    roles,
  }),
  sendInvitation: defineCommand()({ schema: membershipSchema, roles }),
  resendFailedInvitations: defineCommand<JobReference>()({ schema: yup.object({}), roles }),
  previewRosterImport: defineCommand<RosterPreview>()({
    schema: rosterSchema,
    roles,
    storesResult: false,
  }),
  /** The job's result is a `RosterImportResult`. */
  startRosterImport: defineCommand<JobReference>()({
    schema: rosterSchema.shape({ sendsInvitations: yup.boolean().required() }),
    roles,
  }),
} satisfies CommandTable;
