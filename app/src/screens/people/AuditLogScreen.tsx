import type { AuditCategory } from '@sopan/domain/audit/types';
import {
  addCalendarDays,
  type CalendarDate,
  formatDate,
  formatDateTime,
  getCalendarDate,
  TIME_ZONES,
  type TimeZone,
} from '@sopan/domain/dates';
import type { PersonReference } from '@sopan/domain/people/types';
import { type ReactElement, useState } from 'react';

import { Chip, FilterChips } from '../../components/Chip';
import { DropdownPill } from '../../components/DropdownPill';
import type { IconName } from '../../components/Icon';
import { ListScreen } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { PersonPicker } from '../../components/people/PersonPicker';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { usePagedQuery } from '../../hooks/useRead';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { describeAuditEntries } from '../../services/auditEntries';
import type { Tone } from '../../theme/colors';

const CATEGORY_STYLES: Record<AuditCategory, { label: string; icon: IconName; tone: Tone }> = {
  settings: { label: 'Settings', icon: 'options', tone: 'neutral' },
  people: { label: 'People', icon: 'people', tone: 'primary' },
  courses: { label: 'Courses', icon: 'book', tone: 'primary' },
  locks: { label: 'Locks', icon: 'lock-closed', tone: 'warning' },
  overrides: { label: 'Overrides', icon: 'shield-checkmark', tone: 'danger' },
  fees: { label: 'Fees', icon: 'wallet', tone: 'success' },
};

const CATEGORY_OPTIONS = [
  { value: null, label: 'All' },
  ...Object.entries(CATEGORY_STYLES).map(([value, { label }]) => ({
    value: value as AuditCategory,
    label,
  })),
];

/** The first instant after `date`, in epoch milliseconds. */
function getEndOfDate(date: CalendarDate, timeZone: TimeZone): number {
  return Date.parse(addCalendarDays(date, 1)) - TIME_ZONES[timeZone].offsetMinutes * 60_000;
}

export function AuditLogScreen(): ReactElement {
  const { institution, today } = useSession();
  const { timeZone } = institution;
  const { DatePicker } = useServices();
  const [category, setCategory] = useState<AuditCategory | null>(null);
  const [actor, setActor] = useState<PersonReference | null>(null);
  const [lastDate, setLastDate] = useState<CalendarDate | null>(null);
  const [openPicker, setOpenPicker] = useState<'actor' | 'date' | null>(null);
  const entries = usePagedQuery(
    describeAuditEntries(institution.id, {
      category,
      actorId: actor?.id ?? null,
      before: lastDate === null ? null : getEndOfDate(lastDate, timeZone),
    }),
  );

  function formatDay(epochMs: number): string {
    const date = getCalendarDate(epochMs, timeZone);
    if (date === today) return 'Today';
    return date === addCalendarDays(today, -1) ? 'Yesterday' : formatDate(date);
  }

  function clearFilters(): void {
    setActor(null);
    setLastDate(null);
  }

  return (
    <ListScreen
      title="Audit log"
      subtitle="Who changed what, and when"
      toolbar={<FilterChips options={CATEGORY_OPTIONS} value={category} onChange={setCategory} />}
      header={
        <Row wraps style={{ rowGap: 0 }}>
          <DropdownPill
            label={actor ? `By ${actor.name}` : 'By anyone'}
            tone={actor ? 'primary' : 'neutral'}
            onPress={() => setOpenPicker('actor')}
          />
          <DropdownPill
            label={`Up to ${lastDate ? formatDate(lastDate) : 'today'}`}
            tone={lastDate ? 'primary' : 'neutral'}
            onPress={() => setOpenPicker('date')}
          />
          {(actor || lastDate) && <Chip label="Clear" icon="close" onPress={clearFilters} />}
        </Row>
      }
      result={entries}
      getKey={({ id }) => id}
      getSectionTitle={({ createdAt }) => formatDay(createdAt)}
      renderItem={(entry) => (
        <ListRow
          icon={CATEGORY_STYLES[entry.category].icon}
          tone={CATEGORY_STYLES[entry.category].tone}
          title={entry.actor.name}
          subtitle={formatDateTime(entry.createdAt, timeZone)}
        >
          <Text>{entry.summary}</Text>
        </ListRow>
      )}
      empty={{
        icon: 'time',
        title: category || actor || lastDate ? 'Nothing matches' : 'No changes yet',
        message: 'Changes to settings, people, courses, locks, overrides and fees appear here.',
      }}
    >
      {openPicker === 'actor' && (
        <PersonPicker
          title="Changed by"
          roles={['admin', 'faculty']}
          onSelect={setActor}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'date' && (
        <DatePicker
          title="Show changes up to"
          value={lastDate ?? today}
          maximumDate={today}
          onDismiss={() => setOpenPicker(null)}
          onSelect={(date) => {
            setOpenPicker(null);
            setLastDate(date);
          }}
        />
      )}
    </ListScreen>
  );
}
