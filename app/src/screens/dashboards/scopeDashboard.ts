import type { DashboardViewName } from './routes';

export interface ScopeDashboardProps {
  termId: string;
  /** Recommendations look the same in every scope, so they are not a scope's own view. */
  view: Exclude<DashboardViewName, 'whatToDo'>;
}
