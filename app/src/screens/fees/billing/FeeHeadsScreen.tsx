import { formatRupees } from '@sopan/domain/fees/money';
import type { FeeHead } from '@sopan/domain/fees/types';
import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { FormSheet } from '../../../components/form/FormSheet';
import { AmountField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';
import { ListScreen } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { OverflowMenu } from '../../../components/OverflowMenu';
import { useConfirm } from '../../../components/OverlayProvider';
import { useCommand } from '../../../hooks/useCommand';
import { useQuery } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { describeFeeHeads } from '../../../services/fees';

interface FeeHeadSheetProps {
  /** Null adds one. */
  feeHead: FeeHead | null;
  onClose: () => void;
}

function FeeHeadSheet({ feeHead, onClose }: FeeHeadSheetProps): ReactElement {
  const form = useCommandForm('saveFeeHead', {
    defaultValues: {
      feeHeadId: feeHead?.id ?? null,
      name: feeHead?.name ?? '',
      amountPaise: feeHead?.amountPaise,
    },
    successMessage: 'Fee head saved',
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={feeHead ? 'Edit fee head' : 'New fee head'}
      form={form}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="Name" placeholder="Tuition" />
      <AmountField
        control={form.control}
        name="amountPaise"
        label="Usual amount"
        hint="New dues start with this amount. Dues already billed keep theirs."
      />
    </FormSheet>
  );
}

export function FeeHeadsScreen(): ReactElement {
  const { institutionId } = useSession();
  const feeHeads = useQuery(describeFeeHeads(institutionId));
  const confirm = useConfirm();
  const deleteFeeHead = useCommand('deleteFeeHead', { successMessage: 'Fee head deleted' });
  const [sheet, setSheet] = useState<Pick<FeeHeadSheetProps, 'feeHead'> | null>(null);

  async function confirmDelete({ id, name }: FeeHead): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message: 'It can be deleted only if no student has been billed for it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await deleteFeeHead.execute({ feeHeadId: id });
  }

  return (
    <ListScreen
      title="Fee heads"
      result={feeHeads}
      getKey={({ id }) => id}
      renderItem={(feeHead) => (
        <ListRow
          icon="pricetag"
          title={feeHead.name}
          subtitle={formatRupees(feeHead.amountPaise)}
          trailing={
            <OverflowMenu
              title={feeHead.name}
              label={`Options for ${feeHead.name}`}
              items={[
                { label: 'Edit', icon: 'pencil', onPress: () => setSheet({ feeHead }) },
                {
                  label: 'Delete',
                  icon: 'trash',
                  isDestructive: true,
                  onPress: () => void confirmDelete(feeHead),
                },
              ]}
            />
          }
        />
      )}
      empty={{
        icon: 'pricetag',
        title: 'No fee heads yet',
        message: 'Add what you charge, such as tuition, exam and hostel fees.',
      }}
      footer={
        <Button label="Add a fee head" icon="add" onPress={() => setSheet({ feeHead: null })} />
      }
    >
      {sheet && <FeeHeadSheet {...sheet} onClose={() => setSheet(null)} />}
    </ListScreen>
  );
}
