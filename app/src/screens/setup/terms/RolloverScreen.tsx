import type { RolloverGroup, RolloverResult } from '@sopan/domain/courses/rollover';
import { formatTermDates } from '@sopan/domain/institution/termProgress';
import { findPreviousYearTerm } from '@sopan/domain/institution/terms';
import type { Term } from '@sopan/domain/institution/types';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { JobProgress } from '../../../components/JobProgress';
import { ListRow } from '../../../components/ListRow';
import { PendingState } from '../../../components/ReadStates';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { combineResults } from '../../../hooks/readResult';
import { useCohorts } from '../../../hooks/useCohorts';
import { useCommand } from '../../../hooks/useCommand';
import { useJob } from '../../../hooks/useJob';
import { useProgrammes } from '../../../hooks/useProgrammes';
import { useSession } from '../../../hooks/useSession';
import { type RouteProps, useAppNavigation } from '../../../navigation/types';
import { JOB_TITLES } from '../college/UnfinishedJobs';
import { FigureRow } from '../FigureRow';
import { RolloverForm } from './RolloverForm';

const TITLE = 'Copy courses';

function RolloverProgress({ jobId, term }: { jobId: string; term: Term }): ReactElement {
  const navigation = useAppNavigation();
  const result = useJob<RolloverResult>(jobId).data?.result;
  return (
    <Screen
      title={TITLE}
      subtitle={`Into ${term.name}`}
      footer={
        <Button
          label="View courses"
          onPress={() => navigation.popTo('CourseList', { termId: term.id })}
        />
      }
    >
      {result ? (
        <HeroCard>
          <Text variant="section">Copied into {term.name}</Text>
          <FigureRow
            figures={[
              { label: 'Courses', value: result.copiedCount },
              { label: 'Enrolments', value: result.enrolmentCount },
              { label: 'Already there', value: result.skippedCount },
            ]}
          />
        </HeroCard>
      ) : (
        <JobProgress jobId={jobId} title={JOB_TITLES.rollOverCourses} />
      )}
      {result && result.incompleteCount > 0 && (
        <Banner
          tone="warning"
          message={`Students or faculty are still missing in ${formatCount(result.incompleteCount, 'course')}. They are flagged in the course list.`}
        />
      )}
    </Screen>
  );
}

interface SourceChoiceProps {
  targetTerm: Term;
  onChosen: (source: { term: Term; groups: RolloverGroup[] }) => void;
}

function SourceChoice({ targetTerm, onChosen }: SourceChoiceProps): ReactElement {
  const terms = useSession().terms.filter(({ id }) => id !== targetTerm.id);
  const previewRollover = useCommand('previewRollover');
  const [sourceTerm, setSourceTerm] = useState(findPreviousYearTerm(terms, targetTerm) ?? terms[0]);

  async function readGroups(term: Term): Promise<void> {
    const outcome = await previewRollover.execute({ sourceTermId: term.id });
    if (outcome.isOk) onChosen({ term, groups: outcome.result });
  }

  return (
    <Screen
      title={TITLE}
      subtitle={`Into ${targetTerm.name}`}
      footer={
        <Button
          label="Continue"
          isDisabled={!sourceTerm}
          isLoading={previewRollover.isPending}
          onPress={() => sourceTerm && void readGroups(sourceTerm)}
        />
      }
    >
      <HeroCard>
        <ListRow
          leading={<IconTile icon="copy" size={52} />}
          title="Start from an earlier term"
          subtitle="Outcomes, mappings and assessments are copied, without any marks."
        />
      </HeroCard>
      <SectionHeader title="Copy from" />
      <RowGroup>
        {terms.map((term) => (
          <ListRow
            key={term.id}
            icon="calendar"
            title={term.name}
            subtitle={formatTermDates(term)}
            isChecked={term.id === sourceTerm?.id}
            onPress={() => setSourceTerm(term)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

export function RolloverScreen({ route }: RouteProps<'Rollover'>): ReactElement {
  const targetTerm = useSession().terms.find(({ id }) => id === route.params.targetTermId);
  const directory = combineResults({ programmes: useProgrammes(), cohorts: useCohorts() });
  const [source, setSource] = useState<{ term: Term; groups: RolloverGroup[] } | null>(null);
  const [jobId, setJobId] = useState<string | null>(null);
  if (!targetTerm || directory.status !== 'ready') {
    return (
      <Screen title={TITLE}>
        <PendingState status={directory.status === 'ready' ? 'missing' : directory.status} />
      </Screen>
    );
  }
  if (jobId) return <RolloverProgress jobId={jobId} term={targetTerm} />;
  if (!source) return <SourceChoice targetTerm={targetTerm} onChosen={setSource} />;
  return (
    <RolloverForm
      {...directory.data}
      sourceTerm={source.term}
      targetTerm={targetTerm}
      groups={source.groups}
      onChangeSource={() => setSource(null)}
      onStarted={setJobId}
    />
  );
}
