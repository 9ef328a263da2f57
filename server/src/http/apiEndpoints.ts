import { accountEndpoints } from '../account/contract.js';
import { alertEndpoints } from '../alerts/contract.js';
import { authEndpoints } from '../auth/contract.js';
import { billingEndpoints } from '../billing/contract.js';
import { chatEndpoints } from '../chat/contract.js';
import { disputeEndpoints } from '../disputes/contract.js';
import { healthEndpoints } from '../health/contract.js';
import { raceEndpoints } from '../races/contract.js';
import { syncEndpoints } from '../sync/contract.js';
import type { Endpoints } from './Endpoint.js';

export const apiEndpoints: Endpoints = {
  ...authEndpoints,
  ...raceEndpoints,
  ...syncEndpoints,
  ...chatEndpoints,
  ...alertEndpoints,
  ...disputeEndpoints,
  ...billingEndpoints,
  ...accountEndpoints,
  ...healthEndpoints,
};
