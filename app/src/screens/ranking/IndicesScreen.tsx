import { formatAcademicYear } from '@sopan/domain/fees/academicYears';
import { formatMarks } from '@sopan/domain/numbers';
import { findScopeFigures, listScopes } from '@sopan/domain/ranking/figures';
import {
  AVERAGED_YEAR_COUNT,
  computeIndices,
  type IndexResult,
} from '@sopan/domain/ranking/indices';
import { formatCount } from '@sopan/domain/text';
import { sumBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Badge } from '../../components/Badge';
import { Card, HeroCard } from '../../components/Card';
import { ChartCard } from '../../components/charts/ChartCard';
import { TrendChart } from '../../components/charts/TrendChart';
import { Dropdown } from '../../components/DropdownPill';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Metric } from '../../components/Metric';
import { Loaded } from '../../components/ReadStates';
import { Row } from '../../components/Stack';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFigureSources } from '../../hooks/useFigureSources';
import type { RouteProps } from '../../navigation/types';

const CHART_HEIGHT = 72;

function describeTrend({ title, trend }: IndexResult): string {
  const [latest, previous] = [...trend].reverse();
  if (!latest) return title;
  const valueText = latest.value.toFixed(2);
  if (!previous) return `${title} is ${valueText}`;
  if (latest.value === previous.value) return `${title} held at ${valueText}`;
  return `${title} ${latest.value > previous.value ? 'rose' : 'fell'} to ${valueText}`;
}

function IndexCard({ index, onEdit }: { index: IndexResult; onEdit: () => void }): ReactElement {
  const { title, formula, trend, averagedPoints, mean, marks, maxMarks } = index;
  if (mean === null || marks === null) {
    return (
      <Card isDashed>
        <ListRow
          icon="create"
          tone="neutral"
          title={title}
          subtitle="Figures are missing"
          onPress={onEdit}
        />
      </Card>
    );
  }
  const yearCount = averagedPoints.length;
  return (
    <ChartCard
      title={describeTrend(index)}
      subtitle={formula}
      action={{
        label: 'See the figures',
        accessibilityLabel: `Figures of ${title}`,
        onPress: onEdit,
      }}
    >
      <TrendChart
        // "23–24" fits six times on the narrowest phone.
        points={trend.map(({ year, value }) => ({
          label: formatAcademicYear(year).slice(2),
          value,
        }))}
        height={CHART_HEIGHT}
        formatValue={(value) => value.toFixed(2)}
      />
      <Row wraps>
        <Badge label={`${formatMarks(marks)} of ${maxMarks} marks`} tone="primary" />
        <Badge
          label={`Mean of ${formatCount(yearCount, 'year')}: ${mean.toFixed(2)}`}
          tone={yearCount < AVERAGED_YEAR_COUNT ? 'warning' : 'neutral'}
        />
      </Row>
    </ChartCard>
  );
}

function MarksHero({ indices }: { indices: IndexResult[] }): ReactElement {
  const computedIndices = indices.filter(({ marks }) => marks !== null);
  const hasMarks = computedIndices.length > 0;
  return (
    <HeroCard>
      <Metric
        label="Self-assessed marks"
        value={hasMarks ? formatMarks(sumBy(computedIndices, ({ marks }) => marks ?? 0)) : '–'}
        suffix={hasMarks ? `of ${sumBy(computedIndices, ({ maxMarks }) => maxMarks)}` : undefined}
      />
      <Text variant="secondary">
        {`From ${computedIndices.length} of ${indices.length} indices, by NBA's Tier I formulas. They go into the accreditation pack.`}
      </Text>
    </HeroCard>
  );
}

export function IndicesScreen({ route, navigation }: RouteProps<'NbaIndices'>): ReactElement {
  const { reportingYear } = route.params;
  const result = useFigureSources();
  const [programmeId, setProgrammeId] = useState<string>();
  const scopes = result.data ? listScopes('undergraduateProgramme', result.data) : [];
  const scope = scopes.find(({ id }) => id === programmeId) ?? scopes[0];
  const indices =
    result.data && scope && computeIndices(findScopeFigures(result.data, scope.id), reportingYear);
  return (
    <Screen
      title="NBA indices"
      subtitle={`Up to ${formatAcademicYear(reportingYear)}`}
      toolbar={
        scope && (
          <Dropdown
            title="Programme"
            tone="primary"
            options={scopes.map(({ id, label }) => ({ value: id, label }))}
            value={scope.id}
            onChange={setProgrammeId}
          />
        )
      }
    >
      <Loaded result={result}>
        {() =>
          indices ? (
            <>
              <MarksHero indices={indices} />
              {indices.map((index) => (
                <IndexCard
                  key={index.title}
                  index={index}
                  onEdit={() =>
                    navigation.navigate('FigureTable', { tableId: index.tableId, reportingYear })
                  }
                />
              ))}
            </>
          ) : (
            <EmptyState
              icon="school"
              title="No undergraduate programme"
              message="NBA's indices are worked out for each undergraduate programme."
              action={{
                label: 'Add a programme',
                onPress: () => navigation.navigate('Programmes'),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
