import { getTermProgress } from '@sopan/domain/institution/termProgress';
import type { ReactElement } from 'react';

import { HeroCard } from '../../../components/Card';
import { InstitutionLogo } from '../../../components/InstitutionLogo';
import { ProgressBar } from '../../../components/ProgressBar';
import { Screen } from '../../../components/Screen';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCount } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { FeatureRows } from '../../../navigation/FeatureRows';
import { describeMemberCount } from '../../../services/memberships';
import { describeCourseCount } from '../../../services/setup';
import { spacing } from '../../../theme/tokens';
import { FigureRow } from '../FigureRow';
import { UnfinishedJobs } from './UnfinishedJobs';

export function CollegeScreen(): ReactElement {
  const { institution, institutionId, currentTerm, today } = useSession();
  const studentCount = useCount(describeMemberCount(institutionId, { roles: ['student'] }));
  const facultyCount = useCount(describeMemberCount(institutionId, { roles: ['faculty'] }));
  const courseCount = useCount(currentTerm && describeCourseCount(institutionId, currentTerm.id));
  const progress = currentTerm && getTermProgress(currentTerm, today);
  return (
    <Screen title="College">
      <HeroCard>
        <Row gap={spacing.md}>
          {institution.logoPath !== null && <InstitutionLogo size={48} />}
          <Stack fills gap={2}>
            <Text variant="section">{institution.name}</Text>
            <Text variant="secondary">
              {progress ? `${currentTerm.name} · ${progress.summary}` : 'No term yet'}
            </Text>
          </Stack>
        </Row>
        {progress && (
          <ProgressBar valuePct={progress.elapsedPct} accessibilityLabel={progress.summary} />
        )}
        <FigureRow
          figures={[
            { label: 'Students', value: studentCount.data },
            { label: 'Faculty', value: facultyCount.data },
            { label: 'Courses', value: currentTerm ? courseCount.data : 0 },
          ]}
        />
      </HeroCard>
      <UnfinishedJobs />
      <FeatureRows slotName="collegeRows" />
    </Screen>
  );
}
