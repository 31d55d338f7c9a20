import { describeCheck } from '@sopan/domain/eligibility/describeChecks';
import type { EligibilityStatus, MinimumCheck } from '@sopan/domain/eligibility/types';
import { formatPercentage } from '@sopan/domain/numbers';
import type { ReactElement } from 'react';

import { ProgressBar } from '../../components/ProgressBar';
import { Loaded } from '../../components/ReadStates';
import { Row, Stack } from '../../components/Stack';
import { StatTile } from '../../components/StatTile';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/types';
import { EligibilityBadge } from './EligibilityBadge';
import { useStudentEligibility } from './useStudentEligibility';

function StatusTile({ status }: { status: EligibilityStatus }): ReactElement {
  const navigation = useAppNavigation();
  const { checks, override, studentId, termId } = status;
  const check = checks.find(({ isMet }) => !isMet) ?? checks[0];
  const minimumCheck: MinimumCheck | undefined = check?.kind === 'dues' ? undefined : check;
  const valuePct = minimumCheck?.figures[0]?.valuePct;

  let title = check?.name ?? 'Eligibility';
  let subtitle = check ? describeCheck(check) : 'No rule applies';
  if (minimumCheck) {
    if (valuePct !== undefined)
      title += ` ${formatPercentage(valuePct, [minimumCheck.minimumPct])}`;
    subtitle = `The minimum is ${minimumCheck.minimumPct}%`;
  }
  return (
    <StatTile
      title={title}
      subtitle={override ? 'Decided by the college' : subtitle}
      onPress={() => navigation.navigate('StudentEligibility', { studentId, termId })}
    >
      <Stack fills justify="space-between">
        <Row>
          <EligibilityBadge decision={status} />
        </Row>
        {minimumCheck && (
          <ProgressBar
            valuePct={valuePct ?? null}
            targetPct={minimumCheck.minimumPct}
            tone={minimumCheck.isMet ? 'success' : 'danger'}
          />
        )}
      </Stack>
    </StatTile>
  );
}

export function EligibilityCard(): ReactElement {
  const { studentId } = useSession();
  const { result } = useStudentEligibility(studentId);
  return (
    <Loaded result={result} isCompact>
      {(status) =>
        status ? (
          <StatusTile status={status} />
        ) : (
          <StatTile
            icon="shield-checkmark"
            value="–"
            title="Eligibility"
            subtitle="No courses this term"
          />
        )
      }
    </Loaded>
  );
}
