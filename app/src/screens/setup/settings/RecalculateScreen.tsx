import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/Card';
import { JobProgress } from '../../../components/JobProgress';
import { ListRow } from '../../../components/ListRow';
import { Metric } from '../../../components/Metric';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { TermPicker, useSelectedTerm } from '../../../components/TermPicker';
import { Text } from '../../../components/Text';
import { useCommand } from '../../../hooks/useCommand';
import { useJob } from '../../../hooks/useJob';
import { useCount } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { describeCourseCount } from '../../../services/setup';
import { JOB_TITLES } from '../college/UnfinishedJobs';
import { NoTermScreen } from '../terms/NoTermScreen';

export function RecalculateScreen(): ReactElement {
  const { institutionId } = useSession();
  const [term, setTermId] = useSelectedTerm();
  const courseCount = useCount(term && describeCourseCount(institutionId, term.id));
  const recalculateTerm = useCommand('recalculateTerm');
  const [jobIdByTermId, setJobIdByTermId] = useState<Record<string, string>>({});
  const jobId = (term && jobIdByTermId[term.id]) ?? null;
  const isRunning = useJob(jobId).data?.status === 'running';
  if (!term) return <NoTermScreen title="Recalculate" />;

  async function recalculate(termId: string): Promise<void> {
    const outcome = await recalculateTerm.execute({ termId });
    if (outcome.isOk) setJobIdByTermId({ ...jobIdByTermId, [termId]: outcome.result.jobId });
  }

  return (
    <Screen
      title="Recalculate"
      picker={<TermPicker termId={term.id} onChange={setTermId} />}
      footer={
        <Button
          label={`Recalculate ${term.name}`}
          icon="refresh"
          isDisabled={isRunning}
          isLoading={recalculateTerm.isPending}
          onPress={() => void recalculate(term.id)}
        />
      }
    >
      <HeroCard>
        <Metric label={`Courses in ${term.name}`} value={String(courseCount.data ?? '–')} />
        <Text variant="secondary">
          Results update by themselves after every save. Recalculate only if a figure looks wrong.
        </Text>
      </HeroCard>
      {jobId && (
        <JobProgress
          jobId={jobId}
          title={JOB_TITLES.recomputeTerms}
          doneTitle="Results are up to date"
        />
      )}
      <RowGroup>
        <ListRow
          icon="stats-chart"
          title="Every report is rebuilt"
          subtitle="Attainment, forecasts, recommendations and eligibility."
        />
        <ListRow
          icon="shield-checkmark"
          tone="success"
          title="No marks are changed"
          subtitle="Faculty can keep working meanwhile."
        />
        {term.status === 'closed' && (
          <ListRow
            icon="lock-closed"
            tone="neutral"
            title="This term is closed"
            subtitle="It uses the thresholds that it was closed with."
          />
        )}
      </RowGroup>
    </Screen>
  );
}
