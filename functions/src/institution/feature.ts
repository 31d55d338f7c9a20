import type { institutionCommands } from '@sopan/domain/institution/commands';

import type { ServerFeature } from '../serverFeature';
import { deleteProgramme, previewProgrammeDeletion } from './deleteProgramme';
import { deleteProgrammeOutcome, previewProgrammeOutcomeDeletion } from './deleteProgrammeOutcome';
import { deleteTerm, previewTermDeletion } from './deleteTerm';
import { deleteLogoJob, removeLogo, saveLogo } from './logo';
import { previewSettings, previewSettingsJob } from './previewSettings';
import { addNbaOutcomes, saveProgramme, saveProgrammeOutcome } from './programmes';
import { saveCardOrder, saveInstitutionProfile, saveSettings, setModuleEnabled } from './settings';
import {
  closeTerm,
  freezeCourse,
  recalculateTerm,
  reopenCourse,
  reopenTerm,
  saveTerm,
} from './terms';

export const institutionFeature: ServerFeature<typeof institutionCommands> = {
  handlers: {
    saveInstitutionProfile,
    saveLogo,
    removeLogo,
    previewSettings,
    saveSettings,
    setModuleEnabled,
    saveCardOrder,
    saveTerm,
    closeTerm,
    reopenTerm,
    reopenCourse,
    freezeCourse,
    recalculateTerm,
    previewTermDeletion,
    deleteTerm,
    saveProgramme,
    previewProgrammeDeletion,
    deleteProgramme,
    saveProgrammeOutcome,
    addNbaOutcomes,
    previewProgrammeOutcomeDeletion,
    deleteProgrammeOutcome,
  },
  jobs: [deleteLogoJob, previewSettingsJob],
};
