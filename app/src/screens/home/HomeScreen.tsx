import { ROLE_LABELS } from '@sopan/domain/people/types';
import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';

import { ChildSwitcher, NoChildState } from '../../components/ChildSwitcher';
import { InstitutionLogo } from '../../components/InstitutionLogo';
import { Screen } from '../../components/Screen';
import { useSession } from '../../hooks/useSession';
import { useFeatureEntries } from '../../navigation/feature';
import { HomeCards } from './HomeCards';

export function HomeScreen(): ReactElement {
  const { institution, role, currentTerm, studentId } = useSession();
  const headerActions = useFeatureEntries((feature) => feature.homeHeaderActions);
  const leads = useFeatureEntries((feature) => feature.homeLeads);
  const isParent = role === 'parent';
  const content = leads.reduceRight<ReactNode>(
    (children, lead) => <lead.component>{children}</lead.component>,
    <HomeCards />,
  );
  return (
    <Screen
      title={institution.name}
      subtitle={compact([ROLE_LABELS[role], currentTerm?.name]).join(' · ')}
      leading={<InstitutionLogo />}
      actions={headerActions.map((action) => (
        <action.component key={action.key} />
      ))}
      toolbar={isParent && studentId !== null && <ChildSwitcher />}
    >
      {isParent && studentId === null ? <NoChildState /> : content}
    </Screen>
  );
}
