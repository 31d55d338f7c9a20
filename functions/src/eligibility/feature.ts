import type { eligibilityCommands } from '@sopan/domain/eligibility/commands';

import { readOpenTermIds } from '../institution/institutionDocuments';
import type { ServerFeature } from '../serverFeature';
import { exportEligibility } from './exportEligibility';
import { overrideEligibility, withdrawEligibilityOverride } from './overrides';
import { refreshEligibility } from './refreshEligibility';
import { applyRulesJob, saveEligibilityRules } from './rules';

export const eligibilityFeature: ServerFeature<typeof eligibilityCommands> = {
  handlers: {
    saveEligibilityRules,
    overrideEligibility,
    withdrawEligibilityOverride,
    exportEligibility,
  },
  jobs: [applyRulesJob],
  async onMembershipsChanged(dependencies, { id: institutionId }, memberships) {
    const studentIds = memberships.filter(({ role }) => role === 'student').map(({ id }) => id);
    if (studentIds.length === 0) return;
    for (const termId of await readOpenTermIds(institutionId)) {
      await refreshEligibility(dependencies, {
        institutionId,
        termId,
        studentIds,
        cause: 'attendance',
      });
    }
  },
};
