import { MAX_ITEMS_PER_ASSESSMENT, MAX_STUDENTS_PER_COURSE } from '@sopan/domain/courses/types';
import type { Worksheet } from '@sopan/domain/files/types';
import { buildLayoutHints } from '@sopan/domain/marksTransfer/importColumns';
import { findBestWorksheetIndex } from '@sopan/domain/marksTransfer/worksheets';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FilterChips } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { useCommand } from '../../../hooks/useCommand';
import { useFiles } from '../../../hooks/useFiles';
import { type RouteProps, useAppNavigation } from '../../../navigation/types';
import { ScreenLoader } from '../ScreenLoader';
import { type AssessmentData, useAssessmentData } from '../usePlanData';
import { ImportPreviewScreen } from './ImportPreviewScreen';

interface Workbook {
  fileName: string;
  worksheets: Worksheet[];
  worksheetIndex: number;
}

function MarksImport({ data }: { data: AssessmentData }): ReactElement {
  const { course, assessment, roster, isOpen } = data;
  const key = { courseId: course.id, assessmentId: assessment.id };
  const navigation = useAppNavigation();
  const { pickSpreadsheet } = useFiles();
  const { execute, isPending, failure } = useCommand('readMarksFile', { showsFailureToast: false });
  const [workbook, setWorkbook] = useState<Workbook | null>(null);
  const header = { title: 'Import marks', subtitle: `${course.code} · ${assessment.name}` };

  async function chooseFile(): Promise<void> {
    const file = await pickSpreadsheet();
    if (!file) return;
    setWorkbook(null);
    const outcome = await execute({ ...key, file });
    if (!outcome.isOk) return;
    const { worksheets } = outcome.result;
    const hints = buildLayoutHints(roster, assessment.items);
    const worksheetIndex =
      worksheets.length > 1 ? findBestWorksheetIndex(worksheets, hints, assessment.name) : 0;
    setWorkbook({ fileName: file.fileName, worksheets, worksheetIndex });
  }

  if (!isOpen || assessment.isLocked) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="lock-closed"
          tone="neutral"
          title="These marks are final"
          message={`An admin can reopen the ${isOpen ? 'assessment' : 'term'}.`}
        />
      </Screen>
    );
  }
  const worksheet = workbook?.worksheets[workbook.worksheetIndex];
  if (workbook && worksheet) {
    const worksheetPicker = workbook.worksheets.length > 1 && (
      <FilterChips
        options={workbook.worksheets.map(({ name }, index) => ({ value: index, label: name }))}
        value={workbook.worksheetIndex}
        onChange={(worksheetIndex) => setWorkbook({ ...workbook, worksheetIndex })}
      />
    );
    return (
      <ImportPreviewScreen
        key={workbook.worksheetIndex}
        data={data}
        worksheet={worksheet}
        fileName={workbook.fileName}
        worksheetPicker={worksheetPicker}
        onChooseFile={() => void chooseFile()}
      />
    );
  }
  return (
    <Screen
      {...header}
      footer={
        <>
          {failure && (
            <Banner tone="danger" title="That file was not read" message={failure.message} />
          )}
          <Button
            label="Choose a file"
            icon="document-attach"
            isLoading={isPending}
            onPress={() => void chooseFile()}
          />
        </>
      }
    >
      <EmptyState
        icon="cloud-upload"
        title="Use the sheet you already have"
        message="You check a preview first. Nothing is saved until you confirm."
      />
      <RowGroup>
        <ListRow
          icon="id-card"
          title="A roll number column"
          subtitle="Headed Roll No, USN, Reg No or PRN"
        />
        <ListRow
          icon="grid"
          title="A column for each question"
          subtitle="AB means absent. Titles and totals are skipped."
        />
        <ListRow
          icon="document"
          title="Excel (.xlsx) or CSV, up to 5 MB"
          subtitle={`Up to ${MAX_STUDENTS_PER_COURSE} students and ${MAX_ITEMS_PER_ASSESSMENT} questions`}
        />
        {assessment.items.length > 0 && (
          <ListRow
            icon="download"
            tone="success"
            title="Get a template"
            subtitle="With this class and these questions"
            onPress={() => navigation.navigate('MarksExport', { ...key, isTemplate: true })}
          />
        )}
      </RowGroup>
    </Screen>
  );
}

export function MarksImportScreen({ route: { params } }: RouteProps<'MarksImport'>): ReactElement {
  return (
    <ScreenLoader
      title="Import marks"
      result={useAssessmentData(params.courseId, params.assessmentId)}
    >
      {(data) => <MarksImport data={data} />}
    </ScreenLoader>
  );
}
