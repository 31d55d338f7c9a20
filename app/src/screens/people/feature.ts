import type { Feature } from '../../navigation/feature';
import { AuditLogScreen } from './AuditLogScreen';
import { FailedInvitationsRow, FailedInvitationsScreen } from './FailedInvitations';
import { PeopleScreen } from './PeopleScreen';
import { PersonDetailScreen } from './PersonDetailScreen';
import { EditPersonScreen, InvitePersonScreen } from './PersonFormScreens';
import { RosterImportScreen } from './RosterImportScreen';
import { SectionsScreen } from './SectionsScreen';

const roles = ['admin'] as const;

export const peopleFeature: Feature = {
  screens: {
    People: { component: PeopleScreen, roles },
    PersonDetail: { component: PersonDetailScreen, roles },
    InvitePerson: { component: InvitePersonScreen, roles },
    EditPerson: { component: EditPersonScreen, roles },
    Sections: { component: SectionsScreen, roles },
    FailedInvitations: { component: FailedInvitationsScreen, roles },
    RosterImport: { component: RosterImportScreen, roles },
    AuditLog: { component: AuditLogScreen, roles },
  },
  collegeRows: [
    {
      section: 'people',
      icon: 'people',
      title: 'People',
      subtitle: 'Students, faculty, parents and management',
      routeName: 'People',
      order: 10,
    },
    {
      section: 'people',
      icon: 'git-network',
      tone: 'success',
      title: 'Sections and mentors',
      subtitle: 'Give a whole section its mentor',
      routeName: 'Sections',
      order: 20,
    },
    {
      section: 'settings',
      icon: 'time',
      tone: 'neutral',
      title: 'Audit log',
      subtitle: 'Who changed what, and when',
      routeName: 'AuditLog',
      order: 80,
    },
  ],
  attentionRows: [{ component: FailedInvitationsRow, roles, order: 60 }],
};
