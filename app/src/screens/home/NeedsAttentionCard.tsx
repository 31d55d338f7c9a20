import { HOME_CARDS } from '@sopan/domain/institution/homeCards';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
  use,
  useLayoutEffect,
  useState,
} from 'react';

import { ListRow, type ListRowProps } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useFeatureEntries } from '../../navigation/feature';

const SetRowCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** A row of "Needs you today". It counts itself, so that the card knows when it is empty. */
export function AttentionRow(props: ListRowProps): ReactElement {
  const setRowCount = use(SetRowCountContext);
  useLayoutEffect(() => {
    setRowCount?.((count) => count + 1);
    return () => setRowCount?.((count) => count - 1);
  }, [setRowCount]);
  return <ListRow {...props} />;
}

export function NeedsAttentionCard(): ReactElement {
  const rows = useFeatureEntries((feature) => feature.attentionRows);
  const [rowCount, setRowCount] = useState(0);
  return (
    <>
      <SectionHeader title={HOME_CARDS.needsAttention.title} />
      <RowGroup>
        <SetRowCountContext value={setRowCount}>
          {rows.map((row) => (
            <row.component key={row.key} />
          ))}
        </SetRowCountContext>
        {rowCount === 0 && (
          <ListRow
            icon="checkmark-done"
            tone="success"
            title="Nothing is waiting"
            subtitle="Requests and gaps appear here."
          />
        )}
      </RowGroup>
    </>
  );
}
