import { PROJECT_ID } from '../../../dev/emulators/addresses';

// The functions belong to another project, so no trigger changes the fixtures of a rules test.
process.env.SOPAN_PROJECT_ID = `${PROJECT_ID}-rules`;
