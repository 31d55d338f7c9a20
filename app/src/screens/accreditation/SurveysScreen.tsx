import { formatBatch } from '@sopan/domain/accreditation/scopes';
import { type OutcomeSurvey, SURVEY_KIND_LABELS } from '@sopan/domain/accreditation/types';
import { formatCount } from '@sopan/domain/text';
import { compact, mean } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListScreen } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { useDocument, useQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import type { RouteProps } from '../../navigation/types';
import { describeSurveys } from '../../services/accreditation';
import { describeProgramme } from '../../services/programmes';
import { SurveySheet } from './SurveySheet';

interface SurveyRowProps {
  survey: OutcomeSurvey;
  onPress: () => void;
}

function SurveyRow({ survey, onPress }: SurveyRowProps): ReactElement {
  const { kind, termId, batch, responseCount, averageByPoId, maxRating } = survey;
  const term = useSession().terms.find(({ id }) => id === termId);
  const period = compact([term?.name, batch && formatBatch(batch)]).join(' · ');
  return (
    <ListRow
      icon={kind === 'exit' ? 'school' : 'briefcase'}
      tone={kind === 'exit' ? 'primary' : 'success'}
      title={SURVEY_KIND_LABELS[kind]}
      subtitle={period}
      onPress={onPress}
    >
      <Row wraps>
        <Badge
          label={`${mean(Object.values(averageByPoId)).toFixed(1)} of ${maxRating}`}
          tone="primary"
        />
        <Badge label={formatCount(responseCount, 'response')} tone="neutral" />
      </Row>
    </ListRow>
  );
}

export function SurveysScreen({ route: { params } }: RouteProps<'Surveys'>): ReactElement {
  const { institutionId } = useSession();
  const { data: programme } = useDocument(describeProgramme(institutionId, params.programmeId));
  const surveys = useQuery(describeSurveys(institutionId, params.programmeId));
  const [editedSurvey, setEditedSurvey] = useState<OutcomeSurvey | 'new' | null>(null);
  return (
    <ListScreen
      title="Surveys"
      subtitle={programme?.name}
      result={surveys}
      getKey={({ id }) => id}
      renderItem={(survey) => <SurveyRow survey={survey} onPress={() => setEditedSurvey(survey)} />}
      header={
        <Banner
          tone="primary"
          message="Surveys and the CO questions of course feedback make up indirect attainment. A survey counts in the pack of its term and of its batch."
        />
      }
      empty={{
        icon: 'clipboard',
        title: 'No surveys yet',
        message: 'Type in the average that graduates or employers gave each outcome.',
      }}
      footer={
        <Button
          label="Add a survey"
          icon="add"
          isDisabled={!programme}
          onPress={() => setEditedSurvey('new')}
        />
      }
    >
      {editedSurvey && programme && (
        <SurveySheet
          programme={programme}
          survey={editedSurvey === 'new' ? null : editedSurvey}
          defaultPeriod={params}
          onClose={() => setEditedSurvey(null)}
        />
      )}
    </ListScreen>
  );
}
