import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { MAX_ROSTER_ROW_COUNT, ROSTER_IMPORT_JOB_KIND } from '@sopan/domain/people/rosterTypes';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ChipsField } from '../../components/form/ChoiceFields';
import { FieldError } from '../../components/form/FieldFrame';
import { FormScreen } from '../../components/form/FormScreen';
import { useFormField } from '../../components/form/useFormField';
import type { SubmitForm } from '../../components/form/useSubmitForm';
import { JobProgress } from '../../components/JobProgress';
import { KeyValueRow, ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useFiles } from '../../hooks/useFiles';
import { useQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { describeLatestJob } from '../../services/latestJob';
import { PlacementFields } from './PlacementFields';
import { ROLE_OPTIONS } from './roleOptions';

interface RosterImportFormProps {
  form: SubmitForm<CommandInput<'previewRosterImport'>>;
}

function FileField({ form }: RosterImportFormProps): ReactElement {
  const { pickSpreadsheet } = useFiles();
  const { onChange, errorMessage } = useFormField(form.control, 'file');
  const { value: fileName, errorMessage: nameError } = useFormField(form.control, 'file.fileName');
  const message = errorMessage ?? (nameError && 'Choose a file.');

  async function pickFile(): Promise<void> {
    const file = await pickSpreadsheet();
    if (!file) return;
    onChange(file);
    form.clearErrors('file');
  }

  return (
    <>
      <Card isDashed={!fileName} onPress={() => void pickFile()}>
        <ListRow
          icon={fileName ? 'document-text' : 'cloud-upload'}
          tone={fileName ? 'success' : 'primary'}
          title={fileName ? String(fileName) : 'Choose a file'}
          subtitle={
            fileName ? 'Tap to choose another' : `CSV or Excel, up to ${MAX_ROSTER_ROW_COUNT} rows`
          }
          hasChevron
        />
      </Card>
      {message ? <FieldError message={message} /> : null}
    </>
  );
}

export function RosterImportForm({ form }: RosterImportFormProps): ReactElement {
  const { institutionId } = useSession();
  const [latestJob] = useQuery(describeLatestJob(institutionId, ROSTER_IMPORT_JOB_KIND)).data ?? [];
  return (
    <FormScreen
      title="Import people"
      subtitle="Step 1 of 2 · Choose a file"
      form={form}
      submitLabel="Preview"
    >
      {latestJob && latestJob.status !== 'done' && (
        <JobProgress jobId={latestJob.id} title="Your earlier import" />
      )}
      <FileField form={form} />
      <SectionHeader title="Where a row doesn't say" subtitle="These fill the gaps in your file." />
      <ChipsField control={form.control} name="defaults.role" label="Role" options={ROLE_OPTIONS} />
      <PlacementFields control={form.control} namePrefix="defaults." />
      <SectionHeader title="Columns" subtitle="In any order. Title rows above them are fine." />
      <RowGroup>
        <KeyValueRow label="Students" value="Name, Roll No (or USN, Reg No, PRN)" />
        <KeyValueRow label="Others" value="Name, E-mail" />
        <KeyValueRow
          label="Optional"
          value="Role, E-mail, Programme, Batch, Section, Mentor, Parent name, Parent e-mail"
        />
      </RowGroup>
    </FormScreen>
  );
}
