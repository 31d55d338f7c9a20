import { AT_RISK_PCT } from '@sopan/domain/prediction';
import { sum } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { Dropdown } from '../../../components/DropdownPill';
import { Loaded } from '../../../components/ReadStates';
import { Row } from '../../../components/Stack';
import { StatTile } from '../../../components/StatTile';
import { useInstitutionSummary } from '../../../hooks/useReports';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/types';
import { AT_RISK_TITLE } from '../cards/ClassForecast';
import { hasMarks } from '../cards/ClassProfileCards';
import { NoAssessmentsState } from '../cards/NoDataStates';
import { ProgrammeHero } from '../institution/ProgrammeHero';

export function ProgrammeAttainmentCard(): ReactElement {
  const termId = useSession().currentTerm?.id;
  const navigation = useAppNavigation();
  const [chosenId, setChosenId] = useState<string>();
  return (
    <Loaded result={useInstitutionSummary(termId)} isCompact>
      {(summary) => {
        const programmes = summary.programmes.filter(hasMarks);
        const programme =
          programmes.find(({ programmeId }) => programmeId === chosenId) ?? programmes[0];
        if (!programme || !termId) return <NoAssessmentsState isCompact />;
        const { programmeId } = programme;
        return (
          <ProgrammeHero programme={programme} termId={termId}>
            <Row justify="space-between">
              <Dropdown
                title="Programme"
                options={programmes.map(({ programmeId: value, code, name }) => ({
                  value,
                  label: code,
                  description: name,
                }))}
                value={programmeId}
                onChange={setChosenId}
              />
              <Button
                isPill
                label="Details"
                trailingIcon="arrow-forward"
                accessibilityLabel={`Dashboard of ${programme.name}`}
                onPress={() =>
                  navigation.navigate('Dashboard', { scope: { kind: 'programme', programmeId } })
                }
              />
            </Row>
          </ProgrammeHero>
        );
      }}
    </Loaded>
  );
}

export function AtRiskCard(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Loaded result={useInstitutionSummary(useSession().currentTerm?.id)} isCompact>
      {({ atRiskCount, projectionDistribution }) => {
        const hasForecast = sum(projectionDistribution) > 0;
        return (
          <StatTile
            icon="alert-circle"
            tone="danger"
            value={hasForecast ? atRiskCount : '–'}
            title={AT_RISK_TITLE}
            subtitle={hasForecast ? `Heading below ${AT_RISK_PCT}%` : 'Not enough data'}
            onPress={() =>
              navigation.navigate('Dashboard', { scope: { kind: 'institution' }, view: 'forecast' })
            }
          />
        );
      }}
    </Loaded>
  );
}
