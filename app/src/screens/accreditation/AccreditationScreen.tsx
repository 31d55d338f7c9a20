import { formatBatch } from '@sopan/domain/accreditation/scopes';
import type { PackScope } from '@sopan/domain/accreditation/types';
import { CO_METHOD_LABELS, PO_METHOD_LABELS } from '@sopan/domain/institution/settingsChanges';
import { getTermSettings } from '@sopan/domain/institution/terms';
import type { Programme, Term } from '@sopan/domain/institution/types';
import { listBatches } from '@sopan/domain/people/cohorts';
import { type ReactElement, useState } from 'react';

import { Dropdown } from '../../components/DropdownPill';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/ReadStates';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { useCohorts } from '../../hooks/useCohorts';
import { useCommandResult } from '../../hooks/useCommandResult';
import { useProgrammes } from '../../hooks/useProgrammes';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/types';
import { GenerateButton } from './GenerateButton';
import { ReadinessList } from './ReadinessList';

const TITLE = 'Accreditation pack';

type Period = Omit<PackScope, 'programmeId'>;

function getPeriodKey({ termId, batch }: Period): string {
  return termId ?? `batch/${batch}`;
}

interface PeriodPickerProps {
  scope: PackScope;
  onChange: (period: Period) => void;
}

function PeriodPicker({ scope, onChange }: PeriodPickerProps): ReactElement {
  const { terms } = useSession();
  const { data: cohorts = [] } = useCohorts(scope.programmeId);
  const options = [
    ...terms.map(({ id, name }) => ({ termId: id, batch: null, label: name })),
    ...listBatches(cohorts).map(({ batch }) => ({
      termId: null,
      batch,
      label: formatBatch(batch),
      description: 'Across all its terms',
    })),
  ].map((option) => ({ ...option, value: getPeriodKey(option) }));

  function selectPeriod(key: string): void {
    const option = options.find(({ value }) => value === key);
    if (option) onChange({ termId: option.termId, batch: option.batch });
  }

  return (
    <Dropdown
      title="Term or batch"
      tone="primary"
      options={options}
      value={getPeriodKey(scope)}
      onChange={selectPeriod}
    />
  );
}

function MethodRow({ termId }: Pick<PackScope, 'termId'>): ReactElement {
  const { institution, terms } = useSession();
  const { navigate } = useAppNavigation();
  const term = terms.find(({ id }) => id === termId);
  const { coMethod, poMethod, directWeightPct } = term
    ? getTermSettings(institution, term)
    : institution.settings;
  const method = `${CO_METHOD_LABELS[coMethod]} · ${PO_METHOD_LABELS[poMethod]} · ${directWeightPct}% direct`;
  return (
    <ListRow
      icon="calculator"
      tone="neutral"
      title="Method"
      subtitle={term ? method : 'Each term uses its own'}
      onPress={() => navigate('CalculationSettings')}
    />
  );
}

interface ProgrammePackProps {
  programmes: Programme[];
  defaultProgramme: Programme;
  defaultTerm: Term;
}

function ProgrammePack({
  programmes,
  defaultProgramme,
  defaultTerm,
}: ProgrammePackProps): ReactElement {
  const { navigate } = useAppNavigation();
  const [scope, setScope] = useState<PackScope>({
    programmeId: defaultProgramme.id,
    termId: defaultTerm.id,
    batch: null,
  });
  const readiness = useCommandResult('getPackReadiness', scope);
  const { programmeId, termId } = scope;
  const { name } = programmes.find(({ id }) => id === programmeId) ?? defaultProgramme;
  const openPacks = (): void => navigate('Packs', { owner: { programmeId }, subtitle: name });

  return (
    <Screen
      title={TITLE}
      subtitle={name}
      isScrollable={false}
      toolbar={
        <Row>
          <Dropdown
            title="Programme"
            tone="primary"
            options={programmes.map((item) => ({
              value: item.id,
              label: item.code,
              description: item.name,
            }))}
            value={programmeId}
            onChange={(id) =>
              setScope({ programmeId: id, termId: termId ?? defaultTerm.id, batch: null })
            }
          />
          <PeriodPicker scope={scope} onChange={(period) => setScope({ programmeId, ...period })} />
        </Row>
      }
      footer={
        <GenerateButton
          commandName="generatePack"
          input={scope}
          isDisabled={!readiness.data?.courseCount}
          onStarted={openPacks}
        />
      }
    >
      <ReadinessList
        result={readiness}
        programmeId={programmeId}
        noCourses={{
          icon: 'book',
          title: 'No courses to report',
          message: termId
            ? 'This programme has no courses in this term. Pick another term, or add them.'
            : 'No course of this programme has students of this batch yet.',
          action: {
            label: 'Open courses',
            onPress: () => navigate('CourseList', { termId: termId ?? undefined }),
          },
        }}
      >
        <ListRow icon="albums" title="Generated packs" onPress={openPacks} />
        <ListRow
          icon="clipboard"
          tone="success"
          title="Exit and employer surveys"
          onPress={() => navigate('Surveys', scope)}
        />
        <MethodRow termId={termId} />
      </ReadinessList>
    </Screen>
  );
}

export function AccreditationScreen(): ReactElement {
  const { currentTerm } = useSession();
  const { navigate } = useAppNavigation();
  const programmes = useProgrammes();
  const firstProgramme = programmes.data?.[0];
  if (programmes.data && firstProgramme && currentTerm) {
    return (
      <ProgrammePack
        programmes={programmes.data}
        defaultProgramme={firstProgramme}
        defaultTerm={currentTerm}
      />
    );
  }
  return (
    <Screen title={TITLE}>
      <Loaded result={programmes}>
        {() => (
          <EmptyState
            icon="ribbon"
            title="Nothing to report yet"
            message="A pack gathers a programme's outcomes, marks and feedback for a term or a batch."
            action={{
              label: currentTerm ? 'Add a programme' : 'Add a term',
              icon: 'add',
              onPress: () => navigate(currentTerm ? 'Programmes' : 'Terms'),
            }}
          />
        )}
      </Loaded>
    </Screen>
  );
}
