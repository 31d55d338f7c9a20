import type { InstitutionSummary } from '@sopan/domain/reports/programmeResults';
import type { Level } from '@sopan/domain/reports/types';
import { formatAttainment, getMeanAttainment, MAX_LEVEL } from '@sopan/domain/scoring/attainment';
import { formatCount } from '@sopan/domain/text';
import { meanBy, sum } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Card, HeroCard } from '../../../components/Card';
import { ChartCard } from '../../../components/charts/ChartCard';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { TargetBars } from '../../../components/charts/TargetBars';
import { FilterChips } from '../../../components/Chip';
import { ListRow } from '../../../components/ListRow';
import { Metric } from '../../../components/Metric';
import { Loaded } from '../../../components/ReadStates';
import { Text } from '../../../components/Text';
import { useInstitutionSummary, useTermSettings } from '../../../hooks/useReports';
import { useAppNavigation } from '../../../navigation/types';
import { ClassForecast } from '../cards/ClassForecast';
import { ClassProfileCards, hasMarks } from '../cards/ClassProfileCards';
import { NoAssessmentsState } from '../cards/NoDataStates';
import { buildAttainmentBar } from '../cards/PoAttainmentCard';
import type { ScopeDashboardProps } from '../scopeDashboard';
import { InstitutionChangeCard } from './InstitutionChangeCard';
import { ProgrammeAtRiskRows } from './ProgrammeAtRiskRows';

interface ViewProps {
  summary: InstitutionSummary;
  termId: string;
}

function ProgrammesCard({ summary, termId }: ViewProps): ReactElement {
  const navigation = useAppNavigation();
  const bars = summary.programmes.map(({ programmeId, name, poResults }) => ({
    ...buildAttainmentBar(name, {
      attainment: getMeanAttainment(poResults),
      target: poResults.length === 0 ? 0 : meanBy(poResults, ({ target }) => target),
    }),
    onPress: () =>
      navigation.push('Dashboard', { scope: { kind: 'programme', programmeId }, termId }),
  }));
  const belowCount = bars.filter(({ tone }) => tone === 'warning').length;
  return (
    <ChartCard
      title={
        belowCount === 0
          ? 'No programme is below target'
          : `${formatCount(belowCount, 'programme')} below target`
      }
      subtitle="Mean PO attainment, against target"
    >
      <TargetBars bars={bars} />
    </ChartCard>
  );
}

function InstitutionSoFar({ summary, termId }: ViewProps): ReactElement {
  const navigation = useAppNavigation();
  const settings = useTermSettings(termId);
  const { coCountByLevel, programmes, courseCount } = summary;
  if (!hasMarks(summary)) return <NoAssessmentsState />;
  return (
    <>
      <HeroCard>
        <Metric
          label="Mean PO attainment"
          value={formatAttainment(summary.meanAttainment)}
          suffix={`of ${MAX_LEVEL}`}
        />
        <Text variant="secondary">{`${formatCount(programmes.length, 'programme')} · ${formatCount(courseCount, 'course')}`}</Text>
      </HeroCard>
      <ProgrammesCard summary={summary} termId={termId} />
      <ChartCard
        title={`${sum(coCountByLevel.slice(2))} of ${sum(coCountByLevel)} COs are at level 2 or 3`}
        subtitle="Assessed course outcomes by level"
      >
        <ColumnChart
          showsValues
          columns={coCountByLevel.map((value, level) => ({
            label: `Level ${level}`,
            value,
            level: level as Level,
          }))}
        />
      </ChartCard>
      <Card onPress={() => navigation.navigate('FacultyPerformance', { termId })}>
        <ListRow
          hasChevron
          icon="people"
          title="Faculty performance"
          subtitle="Attainment, marks pending and actions closed"
        />
      </Card>
      <ClassProfileCards summary={summary} settings={settings} countedNoun="course enrolment" />
      <InstitutionChangeCard termId={termId} />
    </>
  );
}

function InstitutionForecast({ summary, termId }: ViewProps): ReactElement {
  const options = summary.programmes
    .filter(({ atRiskStudentIds }) => atRiskStudentIds.length > 0)
    .map(({ programmeId, code, atRiskStudentIds }) => ({
      value: programmeId,
      label: `${code} · ${atRiskStudentIds.length}`,
    }));
  const [chosenId, setChosenId] = useState<string>();
  const programmeId = (options.find(({ value }) => value === chosenId) ?? options[0])?.value;
  return (
    <ClassForecast
      spansCourses
      projectionDistribution={summary.projectionDistribution}
      atRiskCount={summary.atRiskCount}
    >
      {options.length > 1 && (
        <FilterChips options={options} value={programmeId} onChange={setChosenId} />
      )}
      {programmeId !== undefined && (
        <ProgrammeAtRiskRows termId={termId} programmeId={programmeId} />
      )}
    </ClassForecast>
  );
}

export function InstitutionDashboard({ termId, view }: ScopeDashboardProps): ReactElement {
  const View = view === 'soFar' ? InstitutionSoFar : InstitutionForecast;
  return (
    <Loaded result={useInstitutionSummary(termId)}>
      {(summary) => <View summary={summary} termId={termId} />}
    </Loaded>
  );
}
