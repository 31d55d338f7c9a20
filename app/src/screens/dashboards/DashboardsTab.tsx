import { type ReactElement, useState } from 'react';

import { ChildSwitcher, NoChildState } from '../../components/ChildSwitcher';
import { Dropdown } from '../../components/DropdownPill';
import { Loaded } from '../../components/ReadStates';
import { Screen, ScrollBody } from '../../components/Screen';
import { TermPicker, useSelectedTerm } from '../../components/TermPicker';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/types';
import { NoAssessmentsState } from './cards/NoDataStates';
import { DashboardBody, VIEW_OPTIONS } from './DashboardBody';
import type { DashboardViewName } from './routes';
import { useScopeOptions } from './useScopeOptions';

/** No document id contains a space. */
const SEARCH_OPTION = {
  value: 'open search',
  label: 'Find a course or student…',
  icon: 'search',
} as const;

export function DashboardsTab(): ReactElement {
  const { role, studentId } = useSession();
  const navigation = useAppNavigation();
  const [term, setTermId] = useSelectedTerm();
  const [view, setView] = useState<DashboardViewName>('soFar');
  const [chosenValue, setChosenValue] = useState<string>();
  const result = useScopeOptions(term?.id);
  const options = result.data ?? [];
  const option = options.find(({ value }) => value === chosenValue) ?? options[0];
  const isStaff = role === 'admin' || role === 'faculty';

  const scopePicker = isStaff && option && (
    <Dropdown
      title="Show"
      tone="primary"
      options={[...options, SEARCH_OPTION]}
      value={option.value}
      onChange={(value) =>
        value === SEARCH_OPTION.value ? navigation.navigate('Search') : setChosenValue(value)
      }
    />
  );
  return (
    <Screen
      title="Dashboards"
      picker={<TermPicker termId={term?.id} onChange={setTermId} />}
      toolbar={role === 'parent' && studentId !== null ? <ChildSwitcher /> : scopePicker}
      tabs={<UnderlineTabs options={VIEW_OPTIONS} value={view} onChange={setView} />}
      isScrollable={false}
    >
      <ScrollBody key={`${option?.value} ${view}`}>
        <Loaded result={result}>
          {() => {
            if (term && option)
              return <DashboardBody scope={option.scope} termId={term.id} view={view} />;
            return role === 'parent' && !option ? <NoChildState /> : <NoAssessmentsState />;
          }}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
