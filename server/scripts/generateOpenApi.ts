import { writeFile } from 'node:fs/promises';
import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';

import { apiEndpoints } from '../src/http/apiEndpoints.js';
import { apiErrorSchema } from '../src/http/ApiError.js';
import type { Endpoint } from '../src/http/Endpoint.js';

const OUTPUT_URL = new URL('../openapi.json', import.meta.url);
const SECURITY_SCHEME = 'sessionToken';

function buildJsonContent(schema: z.ZodType): { 'application/json': { schema: z.ZodType } } {
  return { 'application/json': { schema } };
}

function buildRouteConfig(operationId: string, endpoint: Endpoint): RouteConfig {
  const { method, path, summary, isPublic, params, query, body, response } = endpoint;
  const successResponse: RouteConfig['responses'] = response
    ? { 200: { description: 'Success', content: buildJsonContent(response) } }
    : { 204: { description: 'Success' } };

  return {
    operationId,
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    security: isPublic ? [] : [{ [SECURITY_SCHEME]: [] }],
    request: { params, query, body: body && { required: true, content: buildJsonContent(body) } },
    responses: { ...successResponse, default: { description: 'Error', content: buildJsonContent(apiErrorSchema) } },
  };
}

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', SECURITY_SCHEME, { type: 'http', scheme: 'bearer' });
for (const [operationId, endpoint] of Object.entries(apiEndpoints)) {
  registry.registerPath(buildRouteConfig(operationId, endpoint));
}

const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
  openapi: '3.1.0',
  info: { title: 'Startworthy API', version: '1.0.0' },
});
await writeFile(OUTPUT_URL, `${JSON.stringify(document, null, 2)}\n`);
