import {
  DATA_EXPORT_JOB_KIND,
  type DataExportPart,
  type DataExportResult,
  getDataExportExpiry,
} from '@sopan/domain/account/commands';
import { formatDate, formatDateTime, getCalendarDate } from '@sopan/domain/dates';
import type { Job } from '@sopan/domain/jobs/types';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { JobProgress } from '../../components/JobProgress';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/ReadStates';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { useFiles } from '../../hooks/useFiles';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { describeLatestJob } from '../../services/latestJob';
import { FactSection } from './FactSection';

const CLOCK_INTERVAL_MS = 60_000;

function formatSize(sizeBytes: number): string {
  const sizeKilobytes = Math.ceil(sizeBytes / 1024);
  return sizeKilobytes < 1024 ? `${sizeKilobytes} KB` : `${(sizeKilobytes / 1024).toFixed(1)} MB`;
}

interface PartRowProps {
  jobId: string;
  partIndex: number;
  title: string;
  part: DataExportPart;
}

function PartRow({ jobId, partIndex, title, part }: PartRowProps): ReactElement {
  const getLink = useCommand('getDataExportLink');
  const { shareFile, isSharing } = useFiles();

  async function sharePart(): Promise<void> {
    const outcome = await getLink.execute({ jobId, partIndex });
    if (outcome.isOk) await shareFile(outcome.result);
  }

  return (
    <ListRow
      icon="archive"
      tone="success"
      title={title}
      subtitle={`${formatCount(part.recordCount, 'record')} · ${formatSize(part.sizeBytes)}`}
      trailing={
        getLink.isPending || isSharing ? (
          <Spinner />
        ) : (
          <Icon name="share-outline" size={22} tone="primary" />
        )
      }
      onPress={() => void sharePart()}
    />
  );
}

function LatestExport({ job }: { job: Job<DataExportResult> }): ReactElement | null {
  const { timeZone } = useSession().institution;
  const expiry = getDataExportExpiry(job.createdAt);
  if (useNow(CLOCK_INTERVAL_MS) >= expiry) return null;
  if (!job.result) return <JobProgress jobId={job.id} title="Preparing the export" />;
  const { parts } = job.result;
  return (
    <>
      <SectionHeader
        title="Ready to save"
        subtitle={`Made ${formatDateTime(job.createdAt, timeZone)} · kept until ${formatDate(getCalendarDate(expiry, timeZone), 'd MMM')}`}
      />
      <RowGroup>
        {parts.map((part, index) => (
          <PartRow
            key={part.path}
            jobId={job.id}
            partIndex={index}
            part={part}
            title={parts.length === 1 ? 'ZIP file' : `ZIP file ${index + 1} of ${parts.length}`}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function DataExportScreen(): ReactElement {
  const { institution } = useSession();
  const jobs = useQuery(describeLatestJob<DataExportResult>(institution.id, DATA_EXPORT_JOB_KIND));
  const start = useCommand('startDataExport');
  return (
    <Screen
      title="Export data"
      footer={
        <Button
          label="Start a new export"
          icon="download"
          isLoading={start.isPending}
          isDisabled={jobs.data?.[0]?.status === 'running'}
          onPress={() => void start.execute({})}
        />
      }
    >
      <HeroCard>
        <Text variant="section">{`A copy of ${institution.name}'s records`}</Text>
        <Text variant="secondary">
          For your archive or another system, as JSON files in a ZIP. It holds personal data, so
          store it safely.
        </Text>
      </HeroCard>
      <Loaded result={jobs} isCompact>
        {([job]) => job && <LatestExport job={job} />}
      </Loaded>
      <FactSection
        title="Included"
        tone="primary"
        facts={[
          ['people', 'People and courses', 'Members, programmes, plans and enrolments.'],
          [
            'stats-chart',
            'Marks and results',
            'Marks, attendance, attainment, actions and feedback averages.',
          ],
          [
            'wallet',
            'Office records',
            'Fees, eligibility, leave dates, notices, accreditation figures and the audit log.',
          ],
        ]}
      />
      <FactSection
        title="Never included"
        tone="neutral"
        facts={[
          [
            'chatbubbles',
            'Feedback responses',
            "Students' own ratings and comments stay anonymous.",
          ],
          ['lock-closed', 'Leave reasons', 'They stay with the applicant and the approver.'],
        ]}
      />
    </Screen>
  );
}
