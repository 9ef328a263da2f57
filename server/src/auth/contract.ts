import { z } from 'zod';

import type { Endpoints } from '../http/Endpoint.js';
import { uuidSchema } from '../http/fieldSchemas.js';

const MAX_EMAIL_LENGTH = 254;

const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH, { abort: true }).check(z.email());

const signInResponseSchema = z
  .object({ token: z.string(), accountId: uuidSchema, email: z.string(), isOnboarded: z.boolean() })
  .meta({ id: 'SignInResponse' });

export const authEndpoints = {
  requestCode: {
    method: 'post',
    path: '/auth/code',
    summary: 'Email a one-time sign-in code',
    isPublic: true,
    body: z.object({ email: emailSchema }).meta({ id: 'CodeRequest' }),
  },
  verifyCode: {
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session token',
    isPublic: true,
    body: z.object({ email: emailSchema, code: z.string().regex(/^\d{6}$/) }).meta({ id: 'VerifyRequest' }),
    response: signInResponseSchema,
  },
  signOut: { method: 'post', path: '/auth/sign-out', summary: 'Revoke the current session' },
} satisfies Endpoints;
