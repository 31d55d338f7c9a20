import { getAcademicYear } from '@sopan/domain/fees/academicYears';
import type { AmbiguousDate, DuesImportPreview } from '@sopan/domain/fees/import/types';
import type { DuesImportInput } from '@sopan/domain/fees/schemas';
import type { AcademicYear } from '@sopan/domain/fees/types';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useRef, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Dropdown } from '../../../components/DropdownPill';
import { ExportButton } from '../../../components/ExportButton';
import { KeyValueRow, ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { ListSkeleton } from '../../../components/Skeleton';
import { useCommand } from '../../../hooks/useCommand';
import { useFiles } from '../../../hooks/useFiles';
import { useSession } from '../../../hooks/useSession';
import { listBillableYearOptions } from './academicYearOptions';
import { DateOrderQuestion, DuesImportPreviewCards } from './DuesImportPreviewCards';
import { DuesJobScreen } from './DuesJobScreen';

const TITLE = 'Import dues';

function FileGuide(): ReactElement {
  return (
    <>
      <Card>
        <ListRow
          icon="document-text"
          title="Template"
          subtitle="With your fee heads filled in"
          trailing={
            <ExportButton label="Get the template" commandName="exportDuesTemplate" input={{}} />
          }
        />
      </Card>
      <SectionHeader
        title="One row for each due"
        subtitle="For quota amounts and arrears. Give each instalment its own row."
      />
      <RowGroup>
        <KeyValueRow label="Roll No" value="24CS001" />
        <KeyValueRow label="Fee head" value="Tuition" />
        <KeyValueRow label="Amount" value="45,000" />
        <KeyValueRow label="Due date" value="10 Aug 2026" />
        <KeyValueRow label="Academic year (optional)" value="2026-27" />
      </RowGroup>
    </>
  );
}

export function DuesImportScreen(): ReactElement {
  const { today } = useSession();
  const { pickSpreadsheet } = useFiles();
  const previewImport = useCommand('previewDuesImport', { showsFailureToast: false });
  const importDues = useCommand('importDues');
  const [academicYear, setAcademicYear] = useState(getAcademicYear(today));
  const [input, setInput] = useState<DuesImportInput | null>(null);
  const [preview, setPreview] = useState<DuesImportPreview | null>(null);
  const [ambiguousDate, setAmbiguousDate] = useState<AmbiguousDate | null>(null);
  const [jobId, setJobId] = useState<string | null>(null);
  const latestInput = useRef(input);

  async function loadPreview(nextInput: DuesImportInput): Promise<void> {
    latestInput.current = nextInput;
    setInput(nextInput);
    setPreview(null);
    const outcome = await previewImport.execute(nextInput);
    if (!outcome.isOk || latestInput.current !== nextInput) return;
    if (outcome.result.ambiguousDate) setAmbiguousDate(outcome.result.ambiguousDate);
    else setPreview(outcome.result);
  }

  async function chooseFile(): Promise<void> {
    const file = await pickSpreadsheet();
    if (!file) return;
    setAmbiguousDate(null);
    await loadPreview({ file, academicYear, dateOrder: null });
  }

  function changeYear(year: AcademicYear): void {
    setAcademicYear(year);
    if (input) void loadPreview({ ...input, academicYear: year });
  }

  async function startImport(confirmedInput: DuesImportInput): Promise<void> {
    const outcome = await importDues.execute(confirmedInput);
    if (outcome.isOk) setJobId(outcome.result.jobId);
  }

  if (jobId !== null) return <DuesJobScreen title={TITLE} jobId={jobId} />;
  const { failure } = previewImport;
  return (
    <Screen
      title={TITLE}
      subtitle={input?.file.fileName}
      footer={
        <>
          {input && preview && preview.dueCount > 0 && (
            <Button
              label={`Import ${formatCount(preview.dueCount, 'due')}`}
              isLoading={importDues.isPending}
              onPress={() => void startImport(input)}
            />
          )}
          <Button
            label={input ? 'Choose another file' : 'Choose an Excel or CSV file'}
            variant={input ? 'secondary' : 'primary'}
            icon="folder-open"
            isDisabled={importDues.isPending}
            onPress={() => void chooseFile()}
          />
        </>
      }
    >
      <Card>
        <ListRow
          title="Academic year"
          subtitle="For rows that name none"
          trailing={
            <Dropdown
              title="Academic year"
              tone="primary"
              options={listBillableYearOptions(today)}
              value={academicYear}
              onChange={changeYear}
            />
          }
        />
      </Card>
      {input && failure && (
        <Banner
          tone="danger"
          message={failure.message}
          action={
            failure.kind === 'refused'
              ? undefined
              : { label: 'Try again', onPress: () => void loadPreview(input) }
          }
        />
      )}
      {input && ambiguousDate && (
        <DateOrderQuestion
          date={ambiguousDate}
          dateOrder={input.dateOrder}
          onChange={(dateOrder) => void loadPreview({ ...input, dateOrder })}
        />
      )}
      {previewImport.isPending && <ListSkeleton />}
      {preview && <DuesImportPreviewCards preview={preview} />}
      {(!input || failure) && <FileGuide />}
    </Screen>
  );
}
