import { RULES_PROJECT_ID } from '../../../dev/emulators/addresses';

process.env.SOPAN_PROJECT_ID = RULES_PROJECT_ID;
