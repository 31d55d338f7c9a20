import type { peopleCommands } from '@sopan/domain/people/commands';

import type { ServerFeature } from '../serverFeature';
import { assignSectionMentor } from './assignSectionMentor';
import { invitationJob } from './invitationJob';
import { resendFailedInvitations, sendInvitation } from './invitations';
import { linkParent, unlinkParent } from './parentLinks';
import { previewRemoval, removePerson, restorePerson } from './removePerson';
import { previewRosterImport, startRosterImport } from './rosterImport';
import { rosterImportJob } from './rosterImportJob';
import { invitePerson, updatePerson } from './savePerson';

export const peopleFeature: ServerFeature<typeof peopleCommands> = {
  handlers: {
    assignSectionMentor,
    invitePerson,
    linkParent,
    previewRemoval,
    previewRosterImport,
    removePerson,
    resendFailedInvitations,
    restorePerson,
    sendInvitation,
    startRosterImport,
    unlinkParent,
    updatePerson,
  },
  jobs: [invitationJob, rosterImportJob],
};
