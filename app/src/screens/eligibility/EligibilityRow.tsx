import { describeCheck, isAttendanceShortfall } from '@sopan/domain/eligibility/describeChecks';
import type { EligibilityStatus } from '@sopan/domain/eligibility/types';
import type { Term } from '@sopan/domain/institution/types';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/types';
import type { Tone } from '../../theme/colors';
import { EligibilityBadge } from './EligibilityBadge';
import { ExcusedLeaveNote } from './ExcusedLeaveNote';

function DetailLine({
  icon,
  tone,
  text,
}: {
  icon: IconName;
  tone: Tone;
  text: string;
}): ReactElement {
  return (
    <Row gap={6} align="flex-start">
      <Icon name={icon} size={16} tone={tone} />
      <Stack fills>
        <Text variant="secondary" tone={tone === 'success' ? undefined : tone} numberOfLines={3}>
          {text}
        </Text>
      </Stack>
    </Row>
  );
}

export function EligibilityRow({
  status,
  term,
}: {
  status: EligibilityStatus;
  term: Term;
}): ReactElement {
  const navigation = useAppNavigation();
  const { studentId, termId, name, rollNumber, section, checks, override } = status;
  return (
    <Card gap={8} onPress={() => navigation.navigate('StudentEligibility', { studentId, termId })}>
      <ListRow
        title={name}
        subtitle={compact([rollNumber, section && `Section ${section}`]).join(' · ')}
        trailing={<EligibilityBadge decision={status} />}
      />
      <Stack gap={4}>
        {checks.map((check, index) => (
          <DetailLine
            key={index}
            icon={check.isMet ? 'checkmark-circle' : 'close-circle'}
            tone={check.isMet ? 'success' : 'danger'}
            text={`${check.name}: ${describeCheck(check)}`}
          />
        ))}
        {override && (
          <DetailLine icon="create" tone="primary" text={`Override: ${override.note}`} />
        )}
        {checks.some(isAttendanceShortfall) && (
          <ExcusedLeaveNote studentId={studentId} term={term} isCompact />
        )}
      </Stack>
    </Card>
  );
}
