import type { NbaOutcomeSetName } from '@sopan/domain/institution/nbaOutcomes';
import type { Programme, ProgrammeOutcome } from '@sopan/domain/institution/types';
import { meanBy, partition } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { HeroCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { OverflowMenu } from '../../../components/OverflowMenu';
import { PendingState } from '../../../components/ReadStates';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { useCommand } from '../../../hooks/useCommand';
import { useDocument } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { type RouteProps, useAppNavigation } from '../../../navigation/types';
import { describeProgramme } from '../../../services/programmes';
import { FigureRow } from '../FigureRow';
import { useConfirmDeletion } from '../useConfirmDeletion';
import { type EditedOutcome, OutcomeSheet } from './OutcomeSheet';
import { ProgrammeSheet } from './ProgrammeSheet';

const NBA_CHOICES: { outcomeSet: NbaOutcomeSetName; title: string; subtitle: string }[] = [
  { outcomeSet: 'nba11', title: "Start from NBA's 11 POs", subtitle: 'In use since July 2024' },
  {
    outcomeSet: 'nba12',
    title: 'Start from the earlier 12',
    subtitle: 'For batches on the older format',
  },
];

function NbaChoices({ programmeId }: { programmeId: string }): ReactElement {
  const addNbaOutcomes = useCommand('addNbaOutcomes', { successMessage: 'Outcomes added' });
  if (addNbaOutcomes.isPending) return <Spinner />;
  return (
    <RowGroup>
      {NBA_CHOICES.map(({ outcomeSet, ...texts }) => (
        <ListRow
          key={outcomeSet}
          icon="ribbon"
          {...texts}
          onPress={() => void addNbaOutcomes.execute({ programmeId, outcomeSet })}
        />
      ))}
    </RowGroup>
  );
}

interface OutcomeRowsProps {
  outcomes: ProgrammeOutcome[];
  onEdit: (editedOutcome: EditedOutcome) => void;
}

function OutcomeRows({ outcomes, onEdit }: OutcomeRowsProps): ReactElement {
  return (
    <RowGroup>
      {outcomes.map((outcome) => (
        <ListRow
          key={outcome.id}
          leading={
            <IconTile
              text={outcome.code}
              size={46}
              tone={outcome.kind === 'po' ? 'primary' : 'success'}
            />
          }
          title={outcome.statement}
          subtitle={`Target ${outcome.target.toFixed(2)}`}
          onPress={() => onEdit({ kind: outcome.kind, outcome })}
        />
      ))}
    </RowGroup>
  );
}

function ProgrammeDetail({ programme }: { programme: Programme }): ReactElement {
  const { id: programmeId, name, code, outcomes } = programme;
  const navigation = useAppNavigation();
  const confirmDeletion = useConfirmDeletion();
  const previewDeletion = useCommand('previewProgrammeDeletion');
  const deleteProgramme = useCommand('deleteProgramme', { successMessage: `${name} deleted` });
  const [isRenaming, setIsRenaming] = useState(false);
  const [editedOutcome, setEditedOutcome] = useState<EditedOutcome | null>(null);
  const [pos, psos] = partition(outcomes, ({ kind }) => kind === 'po');
  const meanTarget =
    outcomes.length > 0 ? meanBy(outcomes, ({ target }) => target).toFixed(2) : undefined;

  async function requestDeletion(): Promise<void> {
    if (!(await confirmDeletion(name, await previewDeletion.execute({ programmeId })))) return;
    if ((await deleteProgramme.execute({ programmeId })).isOk) navigation.goBack();
  }

  return (
    <Screen
      title={code}
      subtitle="Programme"
      actions={
        previewDeletion.isPending || deleteProgramme.isPending ? (
          <Spinner />
        ) : (
          <OverflowMenu
            items={[
              { label: 'Edit name and code', icon: 'create', onPress: () => setIsRenaming(true) },
              {
                label: 'Delete programme',
                icon: 'trash',
                isDestructive: true,
                onPress: () => void requestDeletion(),
              },
            ]}
          />
        )
      }
    >
      <HeroCard>
        <Text variant="section">{name}</Text>
        <FigureRow
          figures={[
            { label: 'POs', value: pos.length },
            { label: 'PSOs', value: psos.length },
            { label: 'Mean target', value: meanTarget },
          ]}
        />
      </HeroCard>
      <SectionHeader
        title="Programme outcomes"
        action={{ label: 'Add PO', icon: 'add', onPress: () => setEditedOutcome({ kind: 'po' }) }}
      />
      {pos.length > 0 ? (
        <OutcomeRows outcomes={pos} onEdit={setEditedOutcome} />
      ) : (
        <NbaChoices programmeId={programmeId} />
      )}
      <SectionHeader
        title="Specific outcomes"
        action={{ label: 'Add PSO', icon: 'add', onPress: () => setEditedOutcome({ kind: 'pso' }) }}
      />
      {psos.length > 0 ? (
        <OutcomeRows outcomes={psos} onEdit={setEditedOutcome} />
      ) : (
        <EmptyState
          isCompact
          icon="sparkles"
          title="No PSOs yet"
          message="NBA expects up to three that are particular to this programme."
        />
      )}
      {isRenaming && <ProgrammeSheet programme={programme} onClose={() => setIsRenaming(false)} />}
      {editedOutcome && (
        <OutcomeSheet
          programme={programme}
          {...editedOutcome}
          onClose={() => setEditedOutcome(null)}
        />
      )}
    </Screen>
  );
}

export function ProgrammeDetailScreen({ route }: RouteProps<'ProgrammeDetail'>): ReactElement {
  const programme = useDocument(
    describeProgramme(useSession().institutionId, route.params.programmeId),
  );
  if (programme.status === 'ready') return <ProgrammeDetail programme={programme.data} />;
  return (
    <Screen title="Programme">
      <PendingState status={programme.status} />
    </Screen>
  );
}
