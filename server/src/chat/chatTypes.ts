import type { z } from 'zod';

import type { fitnessNumberKindSchema, unitSystemSchema } from '../sync/athleteSchemas.js';
import type { chatEndpoints } from './contract.js';

export type ChatRequest = z.infer<typeof chatEndpoints.sendChatMessage.body>;
export type ChatResponse = z.infer<typeof chatEndpoints.sendChatMessage.response>;
export type FitnessNumberKind = z.infer<typeof fitnessNumberKindSchema>;
export type UnitSystem = z.infer<typeof unitSystemSchema>;

/** A request with its defaults applied. */
export type ChatContext = ChatRequest & Required<Pick<ChatRequest, 'sport' | 'unitSystem' | 'today'>>;
