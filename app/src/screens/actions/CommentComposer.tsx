import { MAX_COMMENT_LENGTH } from '@sopan/domain/actions/commands';
import { type ReactElement, useState } from 'react';

import { FieldError } from '../../components/form/FieldFrame';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { IconButton } from '../../components/IconButton';
import { Spinner } from '../../components/Spinner';
import { Row, Stack } from '../../components/Stack';
import { TextBox } from '../../components/TextBox';
import { useCommand } from '../../hooks/useCommand';

interface CommentComposerProps {
  actionId: string;
  onSent: () => void;
}

export function CommentComposer({ actionId, onSent }: CommentComposerProps): ReactElement {
  const [body, setBody] = useState('');
  const { execute, isPending, failure } = useCommand('addActionComment', {
    showsFailureToast: false,
  });
  const hasText = body.trim() !== '';
  useDiscardGuard(() => hasText);

  async function sendComment(): Promise<void> {
    if (!hasText || isPending) return;
    const outcome = await execute({ actionId, body });
    if (!outcome.isOk) return;
    // Whatever was typed while the comment was on its way stays in the box.
    setBody((typedText) => (typedText.startsWith(body) ? typedText.slice(body.length) : typedText));
    onSent();
  }

  return (
    <>
      {failure && <FieldError message={failure.message} />}
      <Row>
        <Stack fills>
          <TextBox
            aria-label="Comment"
            placeholder="Write a comment"
            maxLength={MAX_COMMENT_LENGTH}
            value={body}
            onChangeText={setBody}
            returnKeyType="send"
            onSubmitEditing={() => void sendComment()}
          />
        </Stack>
        {isPending ? (
          <Spinner />
        ) : (
          <IconButton
            isFilled
            tone="primary"
            icon="send"
            label="Send comment"
            onPress={() => void sendComment()}
          />
        )}
      </Row>
    </>
  );
}
