import { CO_METHOD_LABELS, PO_METHOD_LABELS } from '@sopan/domain/institution/settingsChanges';
import type { CalculationSettings } from '@sopan/domain/institution/types';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { KeyValueRow, ListRow } from '../../../components/ListRow';
import { Loaded } from '../../../components/ReadStates';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { useReads } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/types';
import { describeCourse } from '../../../services/courses';
import { LevelScale } from '../settings/LevelScale';

interface ClosedTermDetailsProps {
  settings: CalculationSettings;
  reopenedCourseIds: string[];
}

export function ClosedTermDetails({
  settings,
  reopenedCourseIds,
}: ClosedTermDetailsProps): ReactElement {
  const { institutionId } = useSession();
  const navigation = useAppNavigation();
  const reopenedCourses = useReads(
    reopenedCourseIds.map((id) => describeCourse(institutionId, id)),
  );
  return (
    <>
      {reopenedCourseIds.length > 0 && (
        <>
          <SectionHeader title="Reopened courses" />
          <Loaded result={reopenedCourses} isCompact>
            {(courses) => (
              <RowGroup>
                {compact(courses).map(({ id, code, title }) => (
                  <ListRow
                    key={id}
                    icon="lock-open"
                    tone="warning"
                    title={title}
                    subtitle={`${code} · freeze it when the marks are in`}
                    onPress={() => navigation.navigate('CourseAdministration', { courseId: id })}
                  />
                ))}
              </RowGroup>
            )}
          </Loaded>
        </>
      )}
      <SectionHeader title="Frozen thresholds" />
      <Card>
        <LevelScale {...settings} />
        <KeyValueRow label="CO threshold" value={`${settings.coThresholdPct}%`} />
        <KeyValueRow label="Minimum attendance" value={`${settings.minAttendancePct}%`} />
        <KeyValueRow label="CO method" value={CO_METHOD_LABELS[settings.coMethod]} />
        <KeyValueRow label="PO method" value={PO_METHOD_LABELS[settings.poMethod]} />
      </Card>
    </>
  );
}
