import {
  COURSE_IMPORT_STATUSES,
  type CourseImportEntry,
  type CourseImportStatus,
} from '@sopan/domain/courses/planCourseImport';
import { formatCount, formatList } from '@sopan/domain/text';
import { compact, sumBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/Card';
import { FilterChips } from '../../../components/Chip';
import type { IconName } from '../../../components/Icon';
import { ListScreen } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { Metric } from '../../../components/Metric';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { createReadyResult } from '../../../hooks/readResult';
import type { Tone } from '../../../theme/colors';

const STATUS_DETAILS: Record<CourseImportStatus, { label: string; icon: IconName; tone: Tone }> = {
  new: { label: 'New', icon: 'add', tone: 'success' },
  changed: { label: 'Changed', icon: 'create', tone: 'primary' },
  unchanged: { label: 'Unchanged', icon: 'checkmark', tone: 'neutral' },
  faulty: { label: 'To fix', icon: 'alert', tone: 'danger' },
};

function EntryRow({ entry }: { entry: CourseImportEntry }): ReactElement {
  const { icon, tone } = STATUS_DETAILS[entry.status];
  const rowProps = {
    icon,
    tone,
    title: compact([entry.code, entry.title]).join(' ') || entry.location,
  };
  if (entry.status === 'faulty') {
    return (
      <ListRow {...rowProps} subtitle={entry.location}>
        <Text variant="secondary" tone="danger">
          {entry.problems.join('\n')}
        </Text>
      </ListRow>
    );
  }
  const studentCount = sumBy(entry.sections, (section) => section.studentCount);
  const lacksFaculty = entry.status === 'new' && entry.faculty.length === 0;
  return (
    <ListRow {...rowProps} subtitle={formatList(entry.faculty.map(({ name }) => name))}>
      {(lacksFaculty || studentCount > 0) && (
        <Row wraps gap={6}>
          {lacksFaculty && <Badge tone="warning" label="No faculty" />}
          {studentCount > 0 && (
            <Badge tone="neutral" label={formatCount(studentCount, 'student')} />
          )}
        </Row>
      )}
    </ListRow>
  );
}

interface CourseImportPreviewProps {
  fileName: string;
  termName: string;
  entries: CourseImportEntry[];
  failureMessage: string | undefined;
  isImporting: boolean;
  onImport: () => void;
  onChangeFile: () => void;
}

export function CourseImportPreview({
  fileName,
  termName,
  entries,
  failureMessage,
  isImporting,
  onImport,
  onChangeFile,
}: CourseImportPreviewProps): ReactElement {
  const getEntries = (status: CourseImportStatus): CourseImportEntry[] =>
    entries.filter((entry) => entry.status === status);
  const statuses = COURSE_IMPORT_STATUSES.filter((status) => getEntries(status).length > 0);
  const faultyCount = getEntries('faulty').length;
  const readyCount = getEntries('new').length + getEntries('changed').length;
  const [shownStatus, setShownStatus] = useState(
    faultyCount > 0 ? 'faulty' : (statuses[0] ?? 'new'),
  );
  return (
    <ListScreen
      title="Import courses"
      subtitle={fileName}
      header={
        <>
          <HeroCard>
            <Metric
              label={`Ready for ${termName}`}
              value={String(readyCount)}
              suffix={`of ${formatCount(entries.length, 'course')}`}
            />
            {faultyCount > 0 && (
              <Text variant="secondary">
                {faultyCount} will be left out. Fix the file and import it again; nothing is
                doubled.
              </Text>
            )}
          </HeroCard>
          <FilterChips
            options={statuses.map((status) => ({
              value: status,
              label: `${STATUS_DETAILS[status].label} ${getEntries(status).length}`,
            }))}
            value={shownStatus}
            onChange={setShownStatus}
          />
        </>
      }
      result={createReadyResult(getEntries(shownStatus))}
      getKey={({ location }) => location}
      renderItem={(entry) => <EntryRow entry={entry} />}
      empty={{ icon: 'document-text', title: 'No courses', message: 'Choose another file.' }}
      footer={
        <>
          {failureMessage && <Banner tone="danger" message={failureMessage} />}
          {readyCount > 0 && (
            <Button
              label={`Import ${formatCount(readyCount, 'course')}`}
              isLoading={isImporting}
              onPress={onImport}
            />
          )}
          <Button label="Choose another file" variant="secondary" onPress={onChangeFile} />
        </>
      }
    />
  );
}
