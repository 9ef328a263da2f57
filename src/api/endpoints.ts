import type { SearchParameters } from '../lib/search/searchFilters';
import { sendPublicRequest, sendRequest } from './client';
import type {
  Alert,
  AlertListResponse,
  ChatRequest,
  ChatResponse,
  CreateAlertRequest,
  Dispute,
  DisputeListResponse,
  DisputeRequest,
  Entitlement,
  RaceBatchResponse,
  RaceDetail,
  SearchResponse,
  SignInResponse,
  SyncRequest,
  SyncResponse,
  UpdateAlertRequest,
} from './schema.generated';

function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function requestSignInCode(email: string): Promise<void> {
  return sendPublicRequest({ method: 'POST', url: '/auth/code', data: { email } });
}

export function verifySignInCode(email: string, code: string): Promise<SignInResponse> {
  return sendPublicRequest({ method: 'POST', url: '/auth/verify', data: { email, code } });
}

export function revokeSession(): Promise<void> {
  return sendRequest({ method: 'POST', url: '/auth/sign-out' });
}

export function requestAccountDeletion(): Promise<void> {
  return sendRequest({ method: 'DELETE', url: '/account' });
}

export function searchRaces(parameters: SearchParameters, signal?: AbortSignal): Promise<SearchResponse> {
  return sendRequest({ url: '/races/search', params: parameters, signal });
}

export function fetchRace(raceId: string, signal?: AbortSignal): Promise<RaceDetail> {
  return sendRequest({ url: `/races/${encodeURIComponent(raceId)}`, signal });
}

export function fetchRaceBatch(ids: string[]): Promise<RaceBatchResponse> {
  return sendRequest({ method: 'POST', url: '/races/batch', data: { ids } });
}

export function postSyncBatch(request: SyncRequest): Promise<SyncResponse> {
  return sendRequest({ method: 'POST', url: '/sync', data: { ...request, timeZone: getTimeZone() } });
}

export function postChatMessage(request: ChatRequest): Promise<ChatResponse> {
  return sendRequest({ method: 'POST', url: '/chat', data: request });
}

export function fetchAlerts(): Promise<AlertListResponse> {
  return sendRequest({ url: '/alerts', params: { timeZone: getTimeZone() } });
}

export function postAlert(request: CreateAlertRequest): Promise<Alert> {
  return sendRequest({ method: 'POST', url: '/alerts', data: { ...request, timeZone: getTimeZone() } });
}

export function putAlert(alertId: string, request: UpdateAlertRequest): Promise<Alert> {
  return sendRequest({ method: 'PUT', url: `/alerts/${alertId}`, data: request });
}

export function requestAlertDeletion(alertId: string): Promise<void> {
  return sendRequest({ method: 'DELETE', url: `/alerts/${alertId}` });
}

export function fetchDisputes(): Promise<DisputeListResponse> {
  return sendRequest({ url: '/disputes' });
}

export function postDispute(request: DisputeRequest): Promise<Dispute> {
  return sendRequest({ method: 'POST', url: '/disputes', data: request });
}

export function fetchEntitlement(): Promise<Entitlement> {
  return sendRequest({ url: '/entitlement' });
}

export function postReceipt(receipt: string): Promise<Entitlement> {
  return sendRequest({ method: 'POST', url: '/entitlement/receipts', data: { receipt } });
}

export function registerPushToken(pushToken: string): Promise<void> {
  return sendRequest({ method: 'POST', url: '/push/registrations', data: { pushToken } });
}
