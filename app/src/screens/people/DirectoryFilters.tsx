import { formatCohort } from '@sopan/domain/people/cohorts';
import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { Option } from '../../components/Chip';
import { Dropdown } from '../../components/DropdownPill';
import { ProgrammeFilter } from '../../components/ProgrammeFilter';
import { Row } from '../../components/Stack';
import { useCohorts } from '../../hooks/useCohorts';
import type { DirectoryFilter, DirectoryView } from '../../services/memberships';

const VIEW_OPTIONS: Option<DirectoryView>[] = [
  { value: 'current', label: 'Everyone' },
  { value: 'notSignedIn', label: 'Not signed in yet' },
  { value: 'removed', label: 'Removed' },
];

interface DirectoryFiltersProps {
  filter: DirectoryFilter;
  onChange: (filter: DirectoryFilter) => void;
}

function StudentFilters({ filter, onChange }: DirectoryFiltersProps): ReactElement {
  const { data: cohorts = [] } = useCohorts(filter.programmeId ?? null);
  const baseFilter = pick(filter, ['roles', 'view']);
  const cohort = cohorts.find(
    ({ batch, section }) => batch === filter.batch && section === filter.section,
  );

  function selectCohort(cohortId: string | null): void {
    const { batch, section } = cohorts.find(({ id }) => id === cohortId) ?? {};
    onChange({ ...baseFilter, programmeId: filter.programmeId, batch, section });
  }

  return (
    <>
      <ProgrammeFilter
        programmeId={filter.programmeId ?? null}
        onChange={(id) => onChange({ ...baseFilter, programmeId: id ?? undefined })}
      />
      {cohorts.length > 0 && (
        <Dropdown<string | null>
          title="Section"
          tone={cohort ? 'primary' : 'neutral'}
          options={[
            { value: null, label: 'All sections' },
            ...cohorts.map((item) => ({ value: item.id, label: formatCohort(item) })),
          ]}
          value={cohort?.id ?? null}
          onChange={selectCohort}
        />
      )}
    </>
  );
}

export function DirectoryFilters({ filter, onChange }: DirectoryFiltersProps): ReactElement {
  const { view = 'current', roles } = filter;
  return (
    <Row wraps style={{ rowGap: 0 }}>
      <Dropdown
        title="Show"
        tone={view === 'current' ? 'neutral' : 'primary'}
        options={VIEW_OPTIONS}
        value={view}
        onChange={(selectedView) => onChange({ ...filter, view: selectedView })}
      />
      {roles.includes('student') && <StudentFilters filter={filter} onChange={onChange} />}
    </Row>
  );
}
