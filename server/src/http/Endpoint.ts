import type { z } from 'zod';

/** The contract of one route. It drives request validation, handler types and the OpenAPI document. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'delete';
  /** An Express path, such as `/races/:id`. */
  path: string;
  summary: string;
  /** Set on endpoints that take no Bearer token. */
  isPublic?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body of the 200 response. Without it, the endpoint responds with 204. */
  response?: z.ZodType;
}

/** Endpoints by OpenAPI operation id. */
export type Endpoints = Record<string, Endpoint>;
