import type { Endpoints } from '../http/Endpoint.js';

export const accountEndpoints = {
  deleteAccount: { method: 'delete', path: '/account', summary: 'Delete the account and all of its data' },
} satisfies Endpoints;
