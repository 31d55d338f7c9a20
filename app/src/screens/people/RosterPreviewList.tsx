import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { formatLocation } from '@sopan/domain/people/resolveRoster';
import { type RosterPreview, type RosterRowStatus } from '@sopan/domain/people/rosterTypes';
import { formatCount, formatList } from '@sopan/domain/text';
import { compact, groupBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, HeroCard } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { ListScreen } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Metric } from '../../components/Metric';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { createReadyResult } from '../../hooks/readResult';
import { useCommand } from '../../hooks/useCommand';
import type { Tone } from '../../theme/colors';

const STATUS_STYLES: Record<RosterRowStatus, { label: string; icon: IconName; tone: Tone }> = {
  new: { label: 'New', icon: 'person-add', tone: 'success' },
  changed: { label: 'Changed', icon: 'create', tone: 'primary' },
  unchanged: { label: 'Unchanged', icon: 'checkmark', tone: 'neutral' },
  faulty: { label: 'Faulty', icon: 'alert-circle', tone: 'danger' },
};

/** The rows that most need a look come first. */
const REVIEW_ORDER: RosterRowStatus[] = ['faulty', 'changed', 'new', 'unchanged'];

interface RosterPreviewListProps {
  input: CommandInput<'previewRosterImport'>;
  preview: RosterPreview;
  onStart: (jobId: string) => void;
}

export function RosterPreviewList({
  input,
  preview,
  onStart,
}: RosterPreviewListProps): ReactElement {
  const { outcomes, invitationCount, ignoredColumns, ignoredSheetNames } = preview;
  const outcomesByStatus: Partial<Record<RosterRowStatus, typeof outcomes>> = groupBy(
    outcomes,
    (row) => row.status,
  );
  const countRows = (rowStatus: RosterRowStatus): number =>
    outcomesByStatus[rowStatus]?.length ?? 0;
  const [status, setStatus] = useState(REVIEW_ORDER.find(countRows) ?? 'new');
  const [sendsInvitations, setSendsInvitations] = useState(true);
  const start = useCommand('startRosterImport', { showsFailureToast: false });
  const importCount = countRows('new') + countRows('changed');
  const ignoredNotes = compact([
    ignoredColumns.length > 0 && `Columns not used: ${formatList(ignoredColumns)}.`,
    ignoredSheetNames.length > 0 && `Sheets without a header: ${formatList(ignoredSheetNames)}.`,
  ]);

  async function startImport(): Promise<void> {
    const outcome = await start.execute({ ...input, sendsInvitations });
    if (outcome.isOk) onStart(outcome.result.jobId);
  }

  return (
    <ListScreen
      title="Import people"
      subtitle="Step 2 of 2 · Check the rows"
      result={createReadyResult(outcomesByStatus[status] ?? [])}
      getKey={formatLocation}
      header={
        <>
          <HeroCard>
            <Metric
              label={input.file.fileName}
              value={String(importCount)}
              suffix={`of ${formatCount(outcomes.length, 'row')} to import`}
            />
            <Text variant="secondary">
              {countRows('faulty') > 0
                ? 'Faulty rows are skipped. Correct them and import the file again: nobody is added twice.'
                : 'Nothing is saved until you import.'}
            </Text>
          </HeroCard>
          {ignoredNotes.length > 0 && <Banner tone="neutral" message={ignoredNotes.join(' ')} />}
          {invitationCount > 0 && (
            <Card>
              <ListRow
                icon="mail"
                title="Send invitations"
                subtitle={formatCount(invitationCount, 'new address', 'new addresses')}
                trailing={
                  <Switch
                    label="Send invitations"
                    value={sendsInvitations}
                    onChange={setSendsInvitations}
                  />
                }
              />
            </Card>
          )}
          <ChipGroup
            options={REVIEW_ORDER.filter(countRows).map((value) => ({
              value,
              label: `${STATUS_STYLES[value].label} ${countRows(value)}`,
            }))}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      renderItem={(row) => (
        <ListRow
          icon={STATUS_STYLES[row.status].icon}
          tone={STATUS_STYLES[row.status].tone}
          title={compact([formatLocation(row), row.name]).join(' · ')}
          subtitle={row.description}
        />
      )}
      empty={{
        isCompact: true,
        icon: STATUS_STYLES[status].icon,
        title: `No ${STATUS_STYLES[status].label.toLowerCase()} rows`,
        message: 'Choose another group above.',
      }}
      footer={
        <>
          {start.failure && <Banner tone="danger" message={start.failure.message} />}
          <Button
            label={
              importCount > 0 ? `Import ${formatCount(importCount, 'row')}` : 'Nothing to import'
            }
            isDisabled={importCount === 0}
            isLoading={start.isPending}
            onPress={() => void startImport()}
          />
        </>
      }
    />
  );
}
