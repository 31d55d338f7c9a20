import type { ActionComment } from '@sopan/domain/actions/types';
import { formatDateTime } from '@sopan/domain/dates';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/ReadStates';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { usePagedQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { describeActionComments } from '../../services/actions';
import { spacing } from '../../theme/tokens';

function Comment({ comment }: { comment: ActionComment }): ReactElement {
  const { institution } = useSession();
  return (
    <Row accessible align="flex-start">
      <Avatar name={comment.author.name} size={36} />
      <Card gap={2} style={styles.bubble}>
        <Text variant="caption">{`${comment.author.name} · ${formatDateTime(comment.createdAt, institution.timeZone)}`}</Text>
        <Text>{comment.body}</Text>
      </Card>
    </Row>
  );
}

export function CommentThread({ actionId }: { actionId: string }): ReactElement {
  const { institutionId } = useSession();
  const result = usePagedQuery(describeActionComments(institutionId, actionId));
  return (
    <Loaded result={result} isCompact>
      {(comments) => (
        <Stack>
          {result.hasMore && (
            <Button
              variant="link"
              icon="chevron-up"
              label="Show earlier comments"
              onPress={result.loadMore}
            />
          )}
          {[...comments].reverse().map((comment) => (
            <Comment key={comment.id} comment={comment} />
          ))}
          {comments.length === 0 && (
            <EmptyState
              isCompact
              icon="chatbubbles"
              title="No comments yet"
              message="Everyone who can see this action can comment."
            />
          )}
        </Stack>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ bubble: { flex: 1, padding: spacing.md } });
