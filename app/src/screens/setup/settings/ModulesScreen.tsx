import { MODULE_LABELS } from '@sopan/domain/institution/modules';
import { MODULE_NAMES, type ModuleName } from '@sopan/domain/institution/types';
import { getPercentage } from '@sopan/domain/numbers';
import type { ReactElement } from 'react';

import { HeroCard } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useConfirm } from '../../../components/OverlayProvider';
import { ProgressRing } from '../../../components/ProgressRing';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { Spinner } from '../../../components/Spinner';
import { Switch } from '../../../components/Switch';
import { useCommand } from '../../../hooks/useCommand';
import { useSession } from '../../../hooks/useSession';

const MODULE_DETAILS: Record<ModuleName, { icon: IconName; description: string }> = {
  attendance: { icon: 'checkbox', description: 'Sessions and shortage warnings' },
  actions: { icon: 'flag', description: 'Improvement and follow-up' },
  fees: { icon: 'wallet', description: 'Dues, receipts and revenue' },
  eligibility: { icon: 'shield-checkmark', description: 'Who may sit the exams' },
  leave: { icon: 'calendar', description: 'Requests and approvals' },
  feedback: { icon: 'star', description: 'Course feedback and skill ratings' },
  notices: { icon: 'megaphone', description: 'Announcements to the college' },
  accreditation: { icon: 'ribbon', description: 'NBA packs and NIRF figures' },
};

function ModuleRow({ moduleName }: { moduleName: ModuleName }): ReactElement {
  const isEnabled = useSession().isModuleEnabled(moduleName);
  const confirm = useConfirm();
  const setModuleEnabled = useCommand('setModuleEnabled');
  const label = MODULE_LABELS[moduleName];
  const { icon, description } = MODULE_DETAILS[moduleName];

  async function switchModule(): Promise<void> {
    const isConfirmed =
      !isEnabled ||
      (await confirm({
        title: `Switch off ${label}?`,
        message:
          'It disappears for everyone at once. Its records are kept, and return when you switch it on.',
        confirmLabel: 'Switch off',
      }));
    if (isConfirmed) await setModuleEnabled.execute({ moduleName, isEnabled: !isEnabled });
  }

  return (
    <ListRow
      icon={icon}
      tone={isEnabled ? 'primary' : 'neutral'}
      title={label}
      subtitle={description}
      trailing={
        setModuleEnabled.isPending ? (
          <Spinner />
        ) : (
          <Switch label={label} value={isEnabled} onChange={() => void switchModule()} />
        )
      }
    />
  );
}

export function ModulesScreen(): ReactElement {
  const enabledCount = useSession().institution.enabledModules.length;
  return (
    <Screen title="Modules">
      <HeroCard>
        <ListRow
          leading={
            <ProgressRing
              valuePct={getPercentage(enabledCount, MODULE_NAMES.length)}
              label={`${enabledCount}/${MODULE_NAMES.length}`}
            />
          }
          title="Use only what you need"
          subtitle="Courses, marks and dashboards are always on."
        />
      </HeroCard>
      <RowGroup>
        {MODULE_NAMES.map((moduleName) => (
          <ModuleRow key={moduleName} moduleName={moduleName} />
        ))}
      </RowGroup>
    </Screen>
  );
}
