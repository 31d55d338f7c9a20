import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { usePush } from './PushProvider';

/** Offers push until the user has answered the phone's question. */
export function PushPrompt(): ReactElement | null {
  const { status, requestPermission } = usePush();
  if (status !== 'undetermined') return null;
  return (
    <Card>
      <ListRow
        icon="notifications"
        title="Know as soon as it happens"
        subtitle="Get an alert on this phone. Marks and amounts never show on your lock screen."
      />
      <Button label="Turn on alerts" variant="tinted" onPress={requestPermission} />
    </Card>
  );
}
