import type { RoundingMode } from '@sopan/domain/marksTransfer/commands';
import {
  computeInternalMarks,
  scaleInternalMarks,
} from '@sopan/domain/marksTransfer/internalMarks';
import { formatMarks, roundTo } from '@sopan/domain/numbers';
import { formatCount, formatList } from '@sopan/domain/text';
import { type ReactElement, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { Banner } from '../../../components/Banner';
import { Card, HeroCard } from '../../../components/Card';
import type { Option } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { ChipsField } from '../../../components/form/ChoiceFields';
import { NumberField } from '../../../components/form/NumberField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { ListRow } from '../../../components/ListRow';
import { Metric } from '../../../components/Metric';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { combineResults } from '../../../hooks/readResult';
import { useSession } from '../../../hooks/useSession';
import type { RouteProps } from '../../../navigation/types';
import { ScreenLoader } from '../ScreenLoader';
import { type MarksData, type PlanData, useMarksData, usePlanData } from '../usePlanData';
import { ExportFooter, FORMAT_OPTIONS, useExportOptions } from './exportForm';

const PREVIEW_STUDENT_COUNT = 5;

const ROUNDING_OPTIONS: Option<RoundingMode>[] = [
  { value: 'nearest', label: 'Nearest mark' },
  { value: 'up', label: 'Always up' },
  { value: 'none', label: 'Two decimals' },
];

function InternalMarksExport({
  course,
  plan,
  roster,
  records,
}: PlanData & MarksData): ReactElement {
  const { settings } = useSession().institution;
  const formOptions = useExportOptions(course.id);
  const { includedAssessments, pendingAssessments, students, weightPct } = useMemo(
    () => computeInternalMarks({ course, plan, settings, roster, records }),
    [course, plan, settings, roster, records],
  );
  const form = useCommandForm('exportInternalMarks', {
    ...formOptions,
    defaultValues: {
      courseId: course.id,
      scaledMaxMarks: roundTo(weightPct, 2),
      rounding: 'nearest',
      format: 'xlsx',
    },
  });
  const { control } = form;
  const [scaledMaxMarks, rounding] = useWatch({ control, name: ['scaledMaxMarks', 'rounding'] });
  const incompleteNames = students
    .filter(({ internalPct }) => internalPct === null)
    .map(({ enrolment }) => enrolment.name);
  const header = { title: 'Internal marks', subtitle: `${course.code} · ${course.title}` };

  if (includedAssessments.length === 0) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="calculator"
          title="No internal marks yet"
          message="Enter the marks of a test, assignment or lab that has a weight."
        />
      </Screen>
    );
  }
  return (
    <Screen {...header} footer={<ExportFooter courseId={course.id} form={form} />}>
      <HeroCard>
        <Metric
          label="Totals ready"
          value={String(students.length - incompleteNames.length)}
          suffix={`of ${formatCount(students.length, 'student')}`}
        />
        <Text variant="secondary">{`Weighted from ${formatList(includedAssessments.map(({ name }) => name))}. Absent counts as 0.`}</Text>
      </HeroCard>
      {pendingAssessments.length > 0 && (
        <Banner
          tone="warning"
          title="Left out, with no marks yet"
          message={formatList(pendingAssessments.map(({ name }) => name))}
        />
      )}
      {incompleteNames.length > 0 && (
        <Banner
          tone="warning"
          title={`Marks are missing for ${formatCount(incompleteNames.length, 'student')}`}
          message={`The total stays blank for ${formatList(incompleteNames, 3)}.`}
        />
      )}
      <Card>
        <NumberField
          control={control}
          name="scaledMaxMarks"
          label="Scale the total to"
          suffix="marks"
          isDecimal
        />
        <ChipsField control={control} name="rounding" label="Rounding" options={ROUNDING_OPTIONS} />
        <ChipsField control={control} name="format" label="File type" options={FORMAT_OPTIONS} />
      </Card>
      <SectionHeader title="First rows" />
      <RowGroup>
        {students.slice(0, PREVIEW_STUDENT_COUNT).map(({ enrolment, internalPct }) => (
          <ListRow
            key={enrolment.studentId}
            title={enrolment.name}
            subtitle={enrolment.rollNumber}
            value={
              internalPct !== null && scaledMaxMarks > 0
                ? `${formatMarks(scaleInternalMarks(internalPct, { scaledMaxMarks, rounding }))} of ${formatMarks(scaledMaxMarks)}`
                : '–'
            }
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

export function InternalMarksScreen({
  route: { params },
}: RouteProps<'InternalMarks'>): ReactElement {
  const result = combineResults({
    planData: usePlanData(params.courseId),
    marksData: useMarksData(params.courseId),
  });
  return (
    <ScreenLoader title="Internal marks" result={result}>
      {({ planData, marksData }) => <InternalMarksExport {...planData} {...marksData} />}
    </ScreenLoader>
  );
}
