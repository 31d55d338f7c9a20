import { type RolloverGroup, suggestTargetBatch } from '@sopan/domain/courses/rollover';
import type { Programme, Term } from '@sopan/domain/institution/types';
import { type Cohort, listBatches } from '@sopan/domain/people/cohorts';
import { formatCount, formatList } from '@sopan/domain/text';
import { sumBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { IconTile } from '../../../components/IconTile';
import { ListScreen } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Switch } from '../../../components/Switch';
import { createReadyResult } from '../../../hooks/readResult';
import { useCommand } from '../../../hooks/useCommand';

interface GroupChoice extends RolloverGroup {
  isIncluded: boolean;
  targetBatch: string | null;
  availableBatches: string[];
}

interface GroupCardProps {
  choice: GroupChoice;
  programme: Programme | undefined;
  onChange: (changes: Partial<GroupChoice>) => void;
}

function GroupCard({ choice, programme, onChange }: GroupCardProps): ReactElement {
  const { sourceBatch, courseCodes, isIncluded, targetBatch, availableBatches } = choice;
  const courseCount = formatCount(courseCodes.length, 'course');
  const options = [
    ...availableBatches.map((batch) => ({ value: batch, label: `Batch ${batch}` })),
    { value: null, label: 'Nobody yet' },
  ];
  return (
    <Card>
      <ListRow
        leading={<IconTile text={programme?.code.slice(0, 5)} />}
        title={
          sourceBatch === null
            ? `${courseCount} without a batch`
            : `${courseCount} of batch ${sourceBatch}`
        }
        subtitle={formatList(courseCodes)}
        isChecked={isIncluded}
        onPress={() => onChange({ isIncluded: !isIncluded })}
      />
      {isIncluded && sourceBatch !== null && (
        <FieldFrame
          label="Enrol"
          hint="The same sections and lab batches. Electives are left for you to enrol."
        >
          <ChipGroup
            options={options}
            value={targetBatch}
            onChange={(batch) => onChange({ targetBatch: batch })}
          />
        </FieldFrame>
      )}
    </Card>
  );
}

interface RolloverFormProps {
  sourceTerm: Term;
  targetTerm: Term;
  groups: RolloverGroup[];
  programmes: Programme[];
  cohorts: Cohort[];
  onChangeSource: () => void;
  onStarted: (jobId: string) => void;
}

export function RolloverForm({
  sourceTerm,
  targetTerm,
  groups,
  programmes,
  cohorts,
  onChangeSource,
  onStarted,
}: RolloverFormProps): ReactElement {
  const rollOverCourses = useCommand('rollOverCourses', { showsFailureToast: false });
  const [keepsFaculty, setKeepsFaculty] = useState(true);
  const [suggestedChoices] = useState(() =>
    groups.map((group): GroupChoice => {
      const programmeCohorts = cohorts.filter(
        ({ programmeId }) => programmeId === group.programmeId,
      );
      const availableBatches = listBatches(programmeCohorts).map(({ batch }) => batch);
      const targetBatch = suggestTargetBatch(
        group.sourceBatch,
        availableBatches,
        sourceTerm,
        targetTerm,
      );
      return { ...group, isIncluded: true, targetBatch, availableBatches };
    }),
  );
  const [choices, setChoices] = useState(suggestedChoices);
  const includedChoices = choices.filter(({ isIncluded }) => isIncluded);
  const courseCount = sumBy(includedChoices, ({ courseCodes }) => courseCodes.length);
  useDiscardGuard(() => choices !== suggestedChoices);

  async function startRollover(): Promise<void> {
    const outcome = await rollOverCourses.execute({
      sourceTermId: sourceTerm.id,
      targetTermId: targetTerm.id,
      keepsFaculty,
      groups: includedChoices,
    });
    if (outcome.isOk) onStarted(outcome.result.jobId);
  }

  return (
    <ListScreen
      title="Copy courses"
      subtitle={`Into ${targetTerm.name}`}
      layout="cards"
      result={createReadyResult(choices)}
      getKey={({ programmeId, sourceBatch }) => `${programmeId}/${sourceBatch}`}
      header={
        <RowGroup>
          <ListRow
            icon="calendar"
            title={`From ${sourceTerm.name}`}
            trailing={<Button variant="link" label="Change" onPress={onChangeSource} />}
          />
          <ListRow
            icon="person"
            tone="success"
            title="Keep the same faculty"
            trailing={
              <Switch
                label="Keep the same faculty"
                value={keepsFaculty}
                onChange={setKeepsFaculty}
              />
            }
          />
        </RowGroup>
      }
      renderItem={(choice) => (
        <GroupCard
          choice={choice}
          programme={programmes.find(({ id }) => id === choice.programmeId)}
          onChange={(changes) =>
            setChoices(choices.map((item) => (item === choice ? { ...item, ...changes } : item)))
          }
        />
      )}
      empty={{
        icon: 'book',
        title: `${sourceTerm.name} has no courses`,
        message: 'Choose another term to copy from.',
      }}
      footer={
        <>
          {rollOverCourses.failure && (
            <Banner tone="danger" message={rollOverCourses.failure.message} />
          )}
          <Button
            label={`Copy ${formatCount(courseCount, 'course')}`}
            icon="copy"
            isDisabled={courseCount === 0}
            isLoading={rollOverCourses.isPending}
            onPress={() => void startRollover()}
          />
        </>
      }
    />
  );
}
