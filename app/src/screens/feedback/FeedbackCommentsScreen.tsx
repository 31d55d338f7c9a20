import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListScreen } from '../../components/List';
import { NoAccessState } from '../../components/ReadStates';
import { Screen } from '../../components/Screen';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { mapResult } from '../../hooks/readResult';
import { useCourse } from '../../hooks/useCourseData';
import { useOptionalDocument } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import type { RouteProps } from '../../navigation/types';
import { describeFeedbackComments } from '../../services/feedback';
import { spacing } from '../../theme/tokens';

export function FeedbackCommentsScreen({ route }: RouteProps<'FeedbackComments'>): ReactElement {
  const { courseId } = route.params;
  const { data: course } = useCourse(courseId);
  const result = useOptionalDocument(
    describeFeedbackComments(useSession().institutionId, courseId),
  );

  if (result.status === 'noAccess') {
    return (
      <Screen title="Comments" subtitle={course?.title}>
        <NoAccessState message="Comments are hidden from anyone who has taught the course. Another admin can read them." />
      </Screen>
    );
  }
  return (
    <ListScreen
      title="Comments"
      subtitle={course?.title}
      layout="cards"
      header={
        <Banner
          icon="lock-closed"
          message="In alphabetical order, without names or dates. Students were told that the course's faculty cannot read these."
        />
      }
      result={mapResult(result, (data) => uniq(data?.comments ?? []))}
      getKey={(comment) => comment}
      renderItem={(comment) => (
        <Card>
          <Row gap={spacing.md} align="flex-start">
            <Icon name="chatbubble-ellipses" tone="primary" />
            <Stack fills>
              <Text>{comment}</Text>
            </Stack>
          </Row>
        </Card>
      )}
      empty={{
        icon: 'chatbubbles',
        title: 'No comments yet',
        message: 'A comment appears when the response that it belongs to joins the results.',
      }}
    />
  );
}
