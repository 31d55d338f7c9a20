import type { Action } from '@sopan/domain/actions/types';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { ActionBadges } from './ActionBadges';

export function ActionCard({ action }: { action: Action }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card
      gap={spacing.sm}
      onPress={() => navigation.navigate('ActionDetail', { actionId: action.id })}
    >
      <Stack gap={2}>
        {action.subjectLabel !== null && <Text variant="caption">{action.subjectLabel}</Text>}
        <Text variant="rowTitle">{action.title}</Text>
      </Stack>
      <ActionBadges action={action} />
      <Row>
        <Avatar name={action.owner.name} size={28} />
        <Stack fills>
          <Text variant="secondary">{action.owner.name}</Text>
        </Stack>
        {action.commentCount > 0 && (
          <Text variant="caption">{formatCount(action.commentCount, 'comment')}</Text>
        )}
      </Row>
    </Card>
  );
}
