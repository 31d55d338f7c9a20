import { formatCount } from '@sopan/domain/text';
import { type ReactElement } from 'react';

import { Card, HeroCard } from '../../../components/Card';
import { ChipsField } from '../../../components/form/ChoiceFields';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { Metric } from '../../../components/Metric';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import type { RouteProps } from '../../../navigation/types';
import { ScreenLoader } from '../ScreenLoader';
import { type AssessmentData, useAssessmentData } from '../usePlanData';
import { ExportFooter, FORMAT_OPTIONS, useExportOptions } from './exportForm';

const CONTENT_OPTIONS = [
  { value: true, label: 'With marks' },
  { value: false, label: 'Empty template' },
];

function SheetExport({
  course,
  assessment,
  isTemplate,
}: AssessmentData & { isTemplate: boolean }): ReactElement {
  const formOptions = useExportOptions(course.id);
  const form = useCommandForm('exportMarksSheet', {
    ...formOptions,
    defaultValues: {
      courseId: course.id,
      assessmentId: assessment.id,
      includesMarks: !isTemplate,
      format: 'xlsx',
    },
  });
  return (
    <Screen
      title="Export marks"
      subtitle={`${course.code} · ${assessment.name}`}
      footer={<ExportFooter courseId={course.id} form={form} />}
    >
      <HeroCard>
        <Metric
          label="One row for each of"
          value={String(course.studentCount)}
          suffix={`students · ${formatCount(assessment.items.length, 'question')}`}
        />
        <Text variant="secondary">
          Fill it in on a computer and import it again. Its columns are recognised as they are.
        </Text>
      </HeroCard>
      <Card>
        <ChipsField
          control={form.control}
          name="includesMarks"
          label="Contents"
          options={CONTENT_OPTIONS}
        />
        <ChipsField
          control={form.control}
          name="format"
          label="File type"
          options={FORMAT_OPTIONS}
          hint="Choose Excel if roll numbers are long or start with 0."
        />
      </Card>
    </Screen>
  );
}

export function MarksExportScreen({ route: { params } }: RouteProps<'MarksExport'>): ReactElement {
  return (
    <ScreenLoader
      title="Export marks"
      result={useAssessmentData(params.courseId, params.assessmentId)}
    >
      {(data) => <SheetExport {...data} isTemplate={params.isTemplate ?? false} />}
    </ScreenLoader>
  );
}
