import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { TIME_ZONES } from '@sopan/domain/dates';
import { getVisibleCardIds } from '@sopan/domain/institution/homeCards';
import { MODULE_LABELS } from '@sopan/domain/institution/modules';
import { listSettingChanges } from '@sopan/domain/institution/settingsChanges';
import { MODULE_NAMES, type ModuleName } from '@sopan/domain/institution/types';
import type { JobReference } from '@sopan/domain/jobs/types';
import { ROLE_LABELS } from '@sopan/domain/people/types';
import { formatList } from '@sopan/domain/text';
import { compact } from 'es-toolkit';

import type { CommandContext } from '../commands/types';
import { startJob } from '../jobs/defineJob';
import { recomputeTermsJob } from '../reports/recomputeTermsJob';
import { lockInstitution, readOpenTermIds, writeInstitution } from './institutionDocuments';

/** Stored eligibility and recommendations depend on whether these are enabled. */
const RESULT_MODULE_NAMES: ModuleName[] = ['attendance', 'eligibility', 'fees'];

async function recomputeOpenTerms(context: CommandContext): Promise<JobReference | null> {
  const termIds = await readOpenTermIds(context.institution.id);
  if (termIds.length === 0) return null;
  return startJob(context, recomputeTermsJob, { termIds, isRebuild: true });
}

export async function saveInstitutionProfile(
  context: CommandContext,
  profile: CommandInput<'saveInstitutionProfile'>,
): Promise<null> {
  const institution = await lockInstitution(context);
  const { name, brandColor, timeZone } = profile;
  const changes = compact([
    name !== institution.name && `the name to ${name}`,
    brandColor !== institution.brandColor && `the colour to ${brandColor ?? "Sopan's own"}`,
    timeZone !== institution.timeZone && `the time zone to ${TIME_ZONES[timeZone].label}`,
  ]);
  writeInstitution(context, { ...institution, ...profile, isReviewed: true });
  if (changes.length > 0) context.recordAudit('settings', `Changed ${formatList(changes)}`);
  return null;
}

export async function saveSettings(
  context: CommandContext,
  settings: CommandInput<'saveSettings'>,
): Promise<JobReference | null> {
  const institution = await lockInstitution(context);
  const changes = listSettingChanges(institution.settings, settings).map(
    ({ label, previousText, nextText }) => `${label} from ${previousText} to ${nextText}`,
  );
  writeInstitution(context, { ...institution, settings, isReviewed: true });
  if (changes.length === 0) return null;
  context.recordAudit('settings', `Changed ${formatList(changes, changes.length)}`);
  return recomputeOpenTerms(context);
}

export async function setModuleEnabled(
  context: CommandContext,
  { moduleName, isEnabled }: CommandInput<'setModuleEnabled'>,
): Promise<null> {
  const institution = await lockInstitution(context);
  if (institution.enabledModules.includes(moduleName) === isEnabled) return null;
  const enabledModules = MODULE_NAMES.filter((name) =>
    name === moduleName ? isEnabled : institution.enabledModules.includes(name),
  );
  writeInstitution(context, { ...institution, enabledModules });
  context.recordAudit(
    'settings',
    `Switched ${MODULE_LABELS[moduleName]} ${isEnabled ? 'on' : 'off'}`,
  );
  if (RESULT_MODULE_NAMES.includes(moduleName)) await recomputeOpenTerms(context);
  return null;
}

export async function saveCardOrder(
  context: CommandContext,
  { role, cardIds }: CommandInput<'saveCardOrder'>,
): Promise<null> {
  const institution = await lockInstitution(context);
  const completeOrder = getVisibleCardIds(role, cardIds, [...MODULE_NAMES]);
  const cardOrderByRole = { ...institution.cardOrderByRole, [role]: completeOrder };
  writeInstitution(context, { ...institution, cardOrderByRole });
  context.recordAudit('settings', `Changed the order of the ${ROLE_LABELS[role]} Home cards`);
  return null;
}
