import { countDaysBetween } from '@sopan/domain/dates';
import { getRemainingPaise } from '@sopan/domain/fees/dues';
import { formatRupees } from '@sopan/domain/fees/money';
import type { AcademicYear } from '@sopan/domain/fees/types';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Dropdown } from '../../../components/DropdownPill';
import { ExportButton } from '../../../components/ExportButton';
import { ListScreen } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { ProgrammeFilter } from '../../../components/ProgrammeFilter';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { usePagedQuery, useQuery } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import type { RouteProps } from '../../../navigation/types';
import { describeOverdueDues, describeYearRevenues } from '../../../services/fees';
import { toYearOption } from '../billing/academicYearOptions';

export function OverdueDuesScreen({ route, navigation }: RouteProps<'OverdueDues'>): ReactElement {
  const { institutionId, today } = useSession();
  const [academicYear, setAcademicYear] = useState(route.params?.academicYear ?? null);
  const [programmeId, setProgrammeId] = useState(route.params?.programmeId ?? null);
  const filter = { academicYear, programmeId };
  const dues = usePagedQuery(describeOverdueDues(institutionId, today, filter));
  const { data: revenues = [] } = useQuery(describeYearRevenues(institutionId));
  const yearOptions = revenues.map((revenue) => toYearOption(revenue.academicYear));

  return (
    <ListScreen
      title="Overdue list"
      subtitle="Longest overdue first"
      actions={
        <ExportButton
          label="Export the overdue list"
          commandName="exportOverdueDues"
          input={filter}
        />
      }
      header={
        <Row wraps>
          <Dropdown<AcademicYear | null>
            title="Academic year"
            options={[{ value: null, label: 'All years' }, ...yearOptions]}
            value={academicYear}
            onChange={setAcademicYear}
            tone={academicYear === null ? 'neutral' : 'primary'}
          />
          <ProgrammeFilter programmeId={programmeId} onChange={setProgrammeId} />
        </Row>
      }
      result={dues}
      getKey={({ id }) => id}
      renderItem={(due) => (
        <ListRow
          leading={<Avatar name={due.studentName} />}
          title={due.studentName}
          hasChevron={false}
          subtitle={`${due.rollNumber} · ${due.title}`}
          onPress={() => navigation.navigate('StudentFees', { studentId: due.studentId })}
        >
          <Row wraps>
            <Text variant="rowTitle">{formatRupees(getRemainingPaise(due))}</Text>
            <Badge
              tone="danger"
              label={`${formatCount(countDaysBetween(due.dueDate, today), 'day')} late`}
            />
          </Row>
        </ListRow>
      )}
      empty={{
        icon: 'checkmark-done',
        tone: 'success',
        title: 'Nothing is overdue',
        message: 'An unpaid due appears here from the day after its due date.',
      }}
    />
  );
}
