import { createDevFunctions } from './createDevFunctions';

module.exports = createDevFunctions();
