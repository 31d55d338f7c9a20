import { MAX_PERIODS_PER_DAY } from '@sopan/domain/records/limits';
import type { SessionDraft } from '@sopan/domain/records/sessionDraft';
import { getGroupId, type StudentGroup } from '@sopan/domain/records/sessions';
import { formatCount } from '@sopan/domain/text';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Dropdown } from '../../components/DropdownPill';
import { DateBox } from '../../components/form/DateField';
import { Row } from '../../components/Stack';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../theme/tokens';
import { getGroupOption } from './groupOptions';

const MAX_PERIODS_IN_A_ROW = 4;

const PERIOD_OPTIONS = range(1, MAX_PERIODS_PER_DAY + 1).map((value) => ({
  value,
  label: `Period ${value}`,
}));

interface SessionFieldsProps {
  termId: string;
  draft: SessionDraft;
  groups: StudentGroup[];
  /** A stored session keeps its group and its length. */
  isNew: boolean;
  onChange: (fields: Partial<SessionDraft>) => void;
}

export function SessionFields({
  termId,
  draft,
  groups,
  isNew,
  onChange,
}: SessionFieldsProps): ReactElement {
  const { terms, today } = useSession();
  const startDate = terms.find(({ id }) => id === termId)?.startDate ?? today;
  const getMaxPeriodCount = (period: number): number =>
    Math.min(MAX_PERIODS_IN_A_ROW, MAX_PERIODS_PER_DAY + 1 - period);
  const lengthOptions = range(1, getMaxPeriodCount(draft.period) + 1).map((value) => ({
    value,
    label: formatCount(value, 'period'),
  }));
  return (
    <Card gap={spacing.xs}>
      <DateBox
        label="Date"
        value={draft.date}
        minimumDate={startDate < today ? startDate : today}
        maximumDate={today}
        onChange={(date) => onChange({ date })}
      />
      <Row wraps gap={0} style={{ columnGap: spacing.sm }}>
        {isNew && groups.length > 1 && (
          <Dropdown
            title="Section or batch"
            tone="primary"
            options={groups.map(getGroupOption)}
            value={getGroupId(draft.group)}
            onChange={(groupId) =>
              onChange({
                group: groups.find((group) => getGroupId(group) === groupId) ?? draft.group,
              })
            }
          />
        )}
        <Dropdown
          title="Period"
          options={PERIOD_OPTIONS}
          value={draft.period}
          onChange={(period) =>
            onChange({
              period,
              periodCount: Math.min(draft.periodCount, getMaxPeriodCount(period)),
            })
          }
        />
        {isNew && (
          <Dropdown
            title="Counts as"
            options={lengthOptions}
            value={draft.periodCount}
            onChange={(periodCount) => onChange({ periodCount })}
          />
        )}
      </Row>
    </Card>
  );
}
