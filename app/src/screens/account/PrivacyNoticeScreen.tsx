import type { ReactElement } from 'react';

import { HeroCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { FactSection, type FactSectionProps } from './FactSection';

const SECTIONS: FactSectionProps[] = [
  {
    title: 'Who sees what',
    tone: 'primary',
    facts: [
      [
        'person',
        'Name, e-mail and roll number',
        "Admins, and a student's parents and mentor. Course faculty see names and roll numbers.",
      ],
      [
        'stats-chart',
        'Marks and attendance',
        "The student, their parents and mentor, that course's faculty, and admins. A leave approver sees attendance.",
      ],
      ['wallet', 'Fees and eligibility', 'The student, their parents, and admins. Never faculty.'],
      [
        'calendar',
        'Leave',
        'Only you and your approver read the reason. Admins and parents see the dates, type and status; course faculty see approved dates.',
      ],
      [
        'chatbubbles',
        'Course feedback',
        'Stored without your name. Faculty see averages once 5 students have answered. Admins also see comments, without names.',
      ],
      [
        'ribbon',
        'Faculty particulars',
        'Age, gender, qualification and experience, if the college enters them for rankings. Admins only.',
      ],
      [
        'flag',
        'Actions and comments',
        "The people on the action, a student's parents and mentor, and admins.",
      ],
    ],
  },
  {
    title: 'Where it is kept',
    tone: 'success',
    facts: [
      [
        'cloud',
        'On the server',
        "In Google Firebase, apart from every other college's data. Sign-in codes and invitations go through a mail server.",
      ],
      [
        'phone-portrait',
        'On this phone',
        'A copy of what you opened, so that it works offline. Signing out clears it.',
      ],
      [
        'notifications',
        'In notifications',
        'If you allow them, they pass through Apple or Google, without marks or amounts.',
      ],
    ],
  },
  {
    title: 'Your choices',
    tone: 'warning',
    facts: [
      [
        'create',
        'See or correct a record',
        'Ask your college admin. The college decides how long it keeps its records.',
      ],
      [
        'trash',
        'Delete your account',
        'Your sign-in and profile go. The college keeps its academic and fee records.',
      ],
    ],
  },
];

export function PrivacyNotice(): ReactElement {
  return (
    <>
      <HeroCard>
        <Icon name="shield-checkmark" size={32} />
        <Text variant="section">Your college holds your records</Text>
        <Text variant="secondary">
          Sopan stores them on its behalf. There are no ads or trackers, and nothing is sold.
        </Text>
      </HeroCard>
      {SECTIONS.map((section) => (
        <FactSection key={section.title} {...section} />
      ))}
    </>
  );
}

export function PrivacyNoticeScreen(): ReactElement {
  return (
    <Screen title="Privacy" banner={null}>
      <PrivacyNotice />
    </Screen>
  );
}
