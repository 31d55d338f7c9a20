import type { CommandTable } from '@sopan/domain/commands/defineCommand';
import type { Institution } from '@sopan/domain/institution/types';
import type { Membership } from '@sopan/domain/people/types';

import type { CommandHandlers } from './commands/types';
import type { Dependencies } from './dependencies';
import type { AnyJobDefinition } from './jobs/defineJob';

/** What one area of the product adds to the functions. Every callback must be safe to repeat. */
export interface ServerFeature<Table extends CommandTable> {
  handlers: CommandHandlers<Table>;
  jobs?: AnyJobDefinition[];
  /** Runs once for each institution, just after its midnight. */
  runDailyTask?: (dependencies: Dependencies, institution: Institution) => Promise<void>;
  /** Gets the current state of memberships that were removed, restored, renamed, moved or relinked. */
  onMembershipsChanged?: (
    dependencies: Dependencies,
    institution: Institution,
    memberships: Membership[],
  ) => Promise<void>;
}
