import type { ReactElement } from 'react';

import { PendingState } from '../../components/ReadStates';
import { Screen } from '../../components/Screen';
import type { ReadResult } from '../../hooks/readResult';

interface ScreenLoaderProps<Data> {
  /** The header's title until the data is ready. */
  title: string;
  result: ReadResult<Data>;
  children: (data: Data) => ReactElement;
}

/** For a screen whose header or form depends on its data. */
export function ScreenLoader<Data>({
  title,
  result,
  children,
}: ScreenLoaderProps<Data>): ReactElement {
  if (result.status === 'ready') return children(result.data);
  return (
    <Screen title={title}>
      <PendingState status={result.status} />
    </Screen>
  );
}
