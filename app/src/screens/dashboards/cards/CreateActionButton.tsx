import type { ActionSubject } from '@sopan/domain/actions/subjects';
import type { ReactElement } from 'react';

import { IconButton } from '../../../components/IconButton';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/types';

export function CreateActionButton({ subject }: { subject: ActionSubject }): ReactElement | null {
  const { role, isModuleEnabled } = useSession();
  const navigation = useAppNavigation();
  if (role === 'parent' || !isModuleEnabled('actions')) return null;
  return (
    <IconButton
      icon="flag-outline"
      tone="primary"
      label="Create action"
      onPress={() => navigation.navigate('ActionForm', { subject })}
    />
  );
}
