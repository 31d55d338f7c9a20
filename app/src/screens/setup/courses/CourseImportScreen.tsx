import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { MAX_COURSE_FILE_ROW_COUNT } from '@sopan/domain/courses/parseCourseFile';
import type { CourseImportEntry, CourseImportResult } from '@sopan/domain/courses/planCourseImport';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { IconTile } from '../../../components/IconTile';
import { JobProgress } from '../../../components/JobProgress';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { useCommand } from '../../../hooks/useCommand';
import { useFiles } from '../../../hooks/useFiles';
import { useJob } from '../../../hooks/useJob';
import { useProgrammes } from '../../../hooks/useProgrammes';
import { useSession } from '../../../hooks/useSession';
import { type RouteProps, useAppNavigation } from '../../../navigation/types';
import { JOB_TITLES } from '../college/UnfinishedJobs';
import { CourseImportPreview } from './CourseImportPreview';

const TITLE = 'Import courses';

const COLUMN_ROWS = [
  {
    icon: 'book',
    title: 'Course code, Course title',
    subtitle: 'The only columns that you must have',
  },
  { icon: 'school', tone: 'success', title: 'Programme', subtitle: 'Its short code or name' },
  {
    icon: 'person',
    tone: 'warning',
    title: 'Faculty',
    subtitle: 'Names or e-mails, separated by commas',
  },
  { icon: 'people', title: 'Batch, Sections, Lab batches', subtitle: 'Enrols the students too' },
] as const;

interface CheckedFile {
  input: CommandInput<'importCourses'>;
  entries: CourseImportEntry[];
}

interface StepProps {
  termId: string;
  termName: string;
}

function FileChoice({
  termId,
  termName,
  onChecked,
}: StepProps & { onChecked: (file: CheckedFile) => void }): ReactElement {
  const programmes = useProgrammes().data ?? [];
  const { pickSpreadsheet, shareFile } = useFiles();
  const previewImport = useCommand('previewCourseImport', { showsFailureToast: false });
  const exportTemplate = useCommand('exportCourseTemplate');
  const [chosenProgrammeId, setChosenProgrammeId] = useState<string | null>(null);
  const programmeId = programmes.length === 1 ? (programmes[0]?.id ?? null) : chosenProgrammeId;

  async function chooseFile(): Promise<void> {
    const file = await pickSpreadsheet();
    if (!file) return;
    const input = { termId, programmeId, file };
    const outcome = await previewImport.execute(input);
    if (outcome.isOk) onChecked({ input, entries: outcome.result });
  }

  async function shareTemplate(): Promise<void> {
    const outcome = await exportTemplate.execute({});
    if (outcome.isOk) await shareFile(outcome.result);
  }

  return (
    <Screen
      title={TITLE}
      subtitle={`Into ${termName}`}
      footer={
        <>
          {previewImport.failure && (
            <Banner tone="danger" message={previewImport.failure.message} />
          )}
          <Button
            label="Choose a file"
            icon="document-text"
            isLoading={previewImport.isPending}
            onPress={() => void chooseFile()}
          />
        </>
      }
    >
      <HeroCard>
        <ListRow
          leading={<IconTile icon="cloud-upload" size={52} />}
          title="A whole term from one file"
          subtitle={`Excel or CSV, up to ${MAX_COURSE_FILE_ROW_COUNT} rows. You see every change before it is saved.`}
        />
      </HeroCard>
      <SectionHeader
        title="Columns"
        action={{ label: 'Template', icon: 'download', onPress: () => void shareTemplate() }}
      />
      <RowGroup>
        {COLUMN_ROWS.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </RowGroup>
      {programmes.length > 1 && (
        <FieldFrame label="Programme for rows that name none">
          <ChipGroup
            options={programmes.map(({ id, code }) => ({ value: id, label: code }))}
            value={programmeId}
            onChange={setChosenProgrammeId}
          />
        </FieldFrame>
      )}
    </Screen>
  );
}

function ImportProgress({ termId, termName, jobId }: StepProps & { jobId: string }): ReactElement {
  const navigation = useAppNavigation();
  const result = useJob<CourseImportResult>(jobId).data?.result;
  return (
    <Screen
      title={TITLE}
      subtitle={`Into ${termName}`}
      footer={
        <Button label="View courses" onPress={() => navigation.popTo('CourseList', { termId })} />
      }
    >
      {result ? (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={`${formatCount(result.savedCount, 'course')} imported`}
          message="Their faculty can now add outcomes and assessments."
        />
      ) : (
        <JobProgress jobId={jobId} title={JOB_TITLES.importCourses} />
      )}
    </Screen>
  );
}

export function CourseImportScreen({ route }: RouteProps<'CourseImport'>): ReactElement {
  const { termId } = route.params;
  const termName = useSession().terms.find(({ id }) => id === termId)?.name ?? 'this term';
  const importCourses = useCommand('importCourses', { showsFailureToast: false });
  const [checkedFile, setCheckedFile] = useState<CheckedFile | null>(null);
  const [jobId, setJobId] = useState<string | null>(null);

  async function startImport({ input }: CheckedFile): Promise<void> {
    const outcome = await importCourses.execute(input);
    if (outcome.isOk) setJobId(outcome.result.jobId);
  }

  if (jobId) return <ImportProgress termId={termId} termName={termName} jobId={jobId} />;
  if (!checkedFile)
    return <FileChoice termId={termId} termName={termName} onChecked={setCheckedFile} />;
  return (
    <CourseImportPreview
      fileName={checkedFile.input.file.fileName}
      termName={termName}
      entries={checkedFile.entries}
      failureMessage={importCourses.failure?.message}
      isImporting={importCourses.isPending}
      onImport={() => void startImport(checkedFile)}
      onChangeFile={() => setCheckedFile(null)}
    />
  );
}
