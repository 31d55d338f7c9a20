import { sortByDueDate } from '@sopan/domain/fees/dues';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { ChildSwitcher, NoChildState } from '../../../components/ChildSwitcher';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Loaded } from '../../../components/ReadStates';
import { Screen, type ScreenProps } from '../../../components/Screen';
import { combineResults } from '../../../hooks/readResult';
import { useDocument, useQuery } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import type { RouteProps } from '../../../navigation/types';
import {
  describeStudentClaims,
  describeStudentDues,
  describeStudentPayments,
} from '../../../services/fees';
import { describeMembership } from '../../../services/memberships';
import type { DueAction } from './DueCard';
import { AddDueSheet, DeleteDueSheet, WaiveSheet } from './dueSheets';
import { FeeStatement } from './FeeStatement';
import { PaymentSheet } from './PaymentSheet';

type OpenSheet = DueAction | { kind: 'payment' | 'addDue' };

type StudentFeesProps = Pick<ScreenProps, 'title' | 'subtitle' | 'toolbar'> & { studentId: string };

function StudentFees({ studentId, ...screenProps }: StudentFeesProps): ReactElement {
  const { institutionId, role } = useSession();
  const result = combineResults({
    dues: useQuery(describeStudentDues(institutionId, studentId)),
    payments: useQuery(describeStudentPayments(institutionId, studentId)),
    claims: useQuery(describeStudentClaims(institutionId, studentId)),
  });
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const dues = sortByDueDate(result.data?.dues ?? []);
  const outstandingDues = dues.filter(({ isOutstanding }) => isOutstanding);
  const addAction = {
    label: 'Add a due',
    icon: 'add',
    onPress: () => setSheet({ kind: 'addDue' }),
  } as const;
  const isAdmin = role === 'admin';
  const canRecordPayment = role !== 'student' && outstandingDues.length > 0;

  return (
    <Screen
      {...screenProps}
      actions={isAdmin && dues.length > 0 && <IconButton {...addAction} />}
      footer={
        canRecordPayment && (
          <Button
            label="Record payment"
            icon="receipt"
            onPress={() => setSheet({ kind: 'payment' })}
          />
        )
      }
    >
      <Loaded result={result}>
        {(statement) =>
          dues.length > 0 ? (
            <FeeStatement {...statement} dues={dues} onDueAction={setSheet} />
          ) : (
            <EmptyState
              icon="wallet"
              tone="success"
              title="No dues"
              message={
                isAdmin
                  ? 'Add a due here, or bill the whole batch from Fees.'
                  : 'Dues and receipts appear here once the college bills a fee.'
              }
              action={isAdmin ? addAction : undefined}
            />
          )
        }
      </Loaded>
      {sheet?.kind === 'payment' && (
        <PaymentSheet studentId={studentId} dues={outstandingDues} onClose={closeSheet} />
      )}
      {sheet?.kind === 'addDue' && <AddDueSheet studentId={studentId} onClose={closeSheet} />}
      {sheet?.kind === 'waive' && <WaiveSheet due={sheet.due} onClose={closeSheet} />}
      {sheet?.kind === 'delete' && <DeleteDueSheet due={sheet.due} onClose={closeSheet} />}
    </Screen>
  );
}

export function StudentFeesScreen({ route }: RouteProps<'StudentFees'>): ReactElement {
  const { studentId } = route.params;
  const { institutionId } = useSession();
  const { data: student } = useDocument(describeMembership(institutionId, studentId));
  return (
    <StudentFees
      key={studentId}
      studentId={studentId}
      title={student?.name ?? 'Fees'}
      subtitle={student && compact([student.rollNumber, 'Fees']).join(' · ')}
    />
  );
}

export function FeesTab(): ReactElement {
  const { studentId } = useSession();
  if (studentId === null) {
    return (
      <Screen title="Fees">
        <NoChildState />
      </Screen>
    );
  }
  return (
    <StudentFees key={studentId} studentId={studentId} title="Fees" toolbar={<ChildSwitcher />} />
  );
}
