/** What depends on a record. Each entry is a sentence for the confirmation dialog. */
export interface DeletionImpact {
  /** The record cannot be deleted while there is any. */
  blockers: string[];
  /** What is deleted with the record. */
  losses: string[];
}
