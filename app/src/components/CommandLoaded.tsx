import type { ReactNode } from 'react';

import type { CommandReadResult } from '../hooks/useCommandResult';
import { ErrorState, Loaded, type PendingStateProps } from './ReadStates';

interface CommandLoadedProps<Data> extends PendingStateProps {
  result: CommandReadResult<Data>;
  children: (data: Data) => ReactNode;
}

/** `Loaded` for `useCommandResult`, whose error state runs the command again. */
export function CommandLoaded<Data>(props: CommandLoadedProps<Data>): ReactNode {
  const { result, isCompact } = props;
  if (result.status === 'error') return <ErrorState onRetry={result.retry} isCompact={isCompact} />;
  return <Loaded {...props} />;
}
