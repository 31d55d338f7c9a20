import { defineInstitutionCollection } from '../paths';
import type { PersonReference } from '../people/types';

export type AuditCategory = 'settings' | 'people' | 'courses' | 'locks' | 'overrides' | 'fees';

export interface AuditEntry {
  id: string;
  category: AuditCategory;
  /** One sentence for the audit screen, without the actor: "Reopened Midterm 1 of CS301: …". */
  summary: string;
  commandName: string;
  actor: PersonReference;
  createdAt: number;
}

export const auditEntryCollection = defineInstitutionCollection<AuditEntry>('auditEntries');
