import { createFunctions } from '@onetwo/backend/createFunctions';
import { createEmulatorContext } from './context';

module.exports = createFunctions(createEmulatorContext());
