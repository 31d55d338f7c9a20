import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { useServices } from '../../hooks/useServices';
import { type PushStatus, usePush } from './PushProvider';

const STATUS_DESCRIPTIONS: Record<PushStatus, string> = {
  undetermined: 'Off. Tap to turn them on.',
  granted: "On. You can turn them off in your phone's settings.",
  denied: "Off in your phone's settings. The bell on Home shows what is new.",
  unavailable: 'Not available on this phone. The bell on Home shows what is new.',
};

export function PushSettingRow(): ReactElement {
  const { status, requestPermission } = usePush();
  const { push } = useServices();
  return (
    <ListRow
      icon={status === 'granted' ? 'notifications' : 'notifications-off'}
      title="Alerts"
      subtitle={status && STATUS_DESCRIPTIONS[status]}
      onPress={status === 'undetermined' ? requestPermission : () => void push.openSettings()}
    />
  );
}
