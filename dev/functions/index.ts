import { createFunctions } from '@onetwo/backend/createFunctions';
import { FUNCTIONS_REGION } from '@onetwo/domain/common/functions';
import { onRequest } from 'firebase-functions/https';
import './closeConnections';
import { createEmulatorContext } from './context';

module.exports = {
  ...createFunctions(createEmulatorContext()),
  // Called by waitForQueuedFunctions.
  ping: onRequest({ region: FUNCTIONS_REGION }, (_request, response) => void response.end()),
};
