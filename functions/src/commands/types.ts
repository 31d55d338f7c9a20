import type { AuditCategory } from '@sopan/domain/audit/types';
import type { CommandTable, InputOf, ResultOf } from '@sopan/domain/commands/defineCommand';
import type { CalendarDate } from '@sopan/domain/dates';
import type { Institution } from '@sopan/domain/institution/types';
import type { AccessGrant, Membership } from '@sopan/domain/people/types';
import type { Transaction } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';

export interface CommandContext {
  dependencies: Dependencies;
  /** May be retried, so a handler's effects outside it must be harmless to repeat. */
  transaction: Transaction;
  /** Read before the transaction; a handler that changes it reads it again. */
  institution: Institution;
  /** The caller's membership in the role that they act in. */
  actor: Membership;
  grant: AccessGrant;
  userId: string;
  now: number;
  today: CalendarDate;
  /** Adds an audit entry to the transaction. It is a write, so it follows the handler's reads. */
  recordAudit: (category: AuditCategory, summary: string) => void;
}

export type CommandHandlers<Table extends CommandTable> = {
  [Name in keyof Table]: (
    context: CommandContext,
    input: InputOf<Table[Name]>,
  ) => Promise<ResultOf<Table[Name]>>;
};
