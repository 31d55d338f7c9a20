import type { Membership } from '@sopan/domain/people/types';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';

export function MemberStatusBadge({ person }: { person: Membership }): ReactElement {
  const { status, email, invitationStatus } = person;
  if (status === 'removed') return <Badge label="Removed" />;
  if (invitationStatus === 'failed') return <Badge label="Not delivered" tone="danger" />;
  if (status === 'active')
    return <Badge label="Signed in" tone="success" icon="checkmark-circle" />;
  if (email === null) return <Badge label="No e-mail" tone="warning" />;
  if (invitationStatus === null) return <Badge label="Not invited" />;
  return <Badge label={invitationStatus === 'sent' ? 'Invited' : 'Sending'} tone="primary" />;
}
