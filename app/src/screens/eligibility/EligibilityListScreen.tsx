import type { EligibilityFilter } from '@sopan/domain/eligibility/types';
import type { Term } from '@sopan/domain/institution/types';
import { getPercentage } from '@sopan/domain/numbers';
import { compareNaturally } from '@sopan/domain/text';
import { compact, uniq } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { Dropdown } from '../../components/DropdownPill';
import { EmptyState } from '../../components/EmptyState';
import { ExportButton } from '../../components/ExportButton';
import { IconButton } from '../../components/IconButton';
import { ListScreen } from '../../components/List';
import { Metric } from '../../components/Metric';
import { PersonPicker } from '../../components/people/PersonPicker';
import { ProgrammeFilter } from '../../components/ProgrammeFilter';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { TermPicker, useSelectedTerm } from '../../components/TermPicker';
import { useCohorts } from '../../hooks/useCohorts';
import { useCount, usePagedQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/types';
import { describeEligibilityCount, describeEligibilityStatuses } from '../../services/eligibility';
import { EligibilityRow } from './EligibilityRow';

const STATUS_OPTIONS = [
  { value: null, label: 'All' },
  { value: false, label: 'Not eligible' },
  { value: true, label: 'Eligible' },
];

function SummaryCard({ filter }: { filter: EligibilityFilter }): ReactElement {
  const { institutionId } = useSession();
  const navigation = useAppNavigation();
  const { data: totalCount } = useCount(
    describeEligibilityCount(institutionId, { ...filter, isEligible: null }),
  );
  const { data: eligibleCount } = useCount(
    describeEligibilityCount(institutionId, { ...filter, isEligible: true }),
  );
  return (
    <HeroCard>
      <Metric
        label="Eligible students"
        value={String(eligibleCount ?? '–')}
        suffix={totalCount === undefined ? undefined : `of ${totalCount}`}
        trailing={
          <Button
            label="Rules"
            icon="options"
            isPill
            onPress={() => navigation.navigate('EligibilityRules')}
          />
        }
      />
      <ProgressBar valuePct={getPercentage(eligibleCount ?? 0, totalCount ?? 0)} />
    </HeroCard>
  );
}

function TermEligibility({
  term,
  onTermChange,
}: {
  term: Term;
  onTermChange: (termId: string) => void;
}): ReactElement {
  const { institutionId } = useSession();
  const navigation = useAppNavigation();
  const [programmeId, setProgrammeId] = useState<string | null>(null);
  const [section, setSection] = useState<string | null>(null);
  const [isEligible, setIsEligible] = useState<boolean | null>(null);
  const [isSearching, setIsSearching] = useState(false);
  const filter = { termId: term.id, programmeId, section, isEligible };
  const statuses = usePagedQuery(describeEligibilityStatuses(institutionId, filter));
  const { data: cohorts = [] } = useCohorts(programmeId);
  const sections = uniq(compact(cohorts.map((cohort) => cohort.section))).sort(compareNaturally);

  return (
    <ListScreen
      title="Eligibility"
      actions={
        <>
          <IconButton icon="search" label="Find a student" onPress={() => setIsSearching(true)} />
          <ExportButton label="Export this list" commandName="exportEligibility" input={filter} />
        </>
      }
      header={
        <>
          <Row wraps style={{ rowGap: 0 }}>
            <TermPicker termId={term.id} onChange={onTermChange} />
            <ProgrammeFilter
              programmeId={programmeId}
              onChange={(id) => {
                setProgrammeId(id);
                setSection(null);
              }}
            />
            {sections.length > 0 && (
              <Dropdown<string | null>
                title="Section"
                options={[
                  { value: null, label: 'All sections' },
                  ...sections.map((value) => ({ value, label: `Section ${value}` })),
                ]}
                value={section}
                onChange={setSection}
                tone={section === null ? 'neutral' : 'primary'}
              />
            )}
          </Row>
          <SummaryCard filter={filter} />
          <ChipGroup options={STATUS_OPTIONS} value={isEligible} onChange={setIsEligible} />
        </>
      }
      layout="cards"
      result={statuses}
      getKey={({ id }) => id}
      renderItem={(status) => <EligibilityRow status={status} term={term} />}
      empty={
        isEligible === null
          ? {
              icon: 'people',
              title: 'No students yet',
              message: 'Students appear once they are enrolled in a course of this term.',
            }
          : { icon: 'funnel', title: 'No student matches', message: 'Choose All to see everyone.' }
      }
    >
      {isSearching && (
        <PersonPicker
          title="Find a student"
          roles={['student']}
          onSelect={({ id }) =>
            navigation.navigate('StudentEligibility', { studentId: id, termId: term.id })
          }
          onClose={() => setIsSearching(false)}
        />
      )}
    </ListScreen>
  );
}

export function EligibilityListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [term, setTermId] = useSelectedTerm();
  if (term) return <TermEligibility term={term} onTermChange={setTermId} />;
  return (
    <Screen title="Eligibility">
      <EmptyState
        icon="calendar"
        title="No term yet"
        message="Eligibility is decided for each term."
        action={{ label: 'Add a term', icon: 'add', onPress: () => navigation.navigate('Terms') }}
      />
    </Screen>
  );
}
