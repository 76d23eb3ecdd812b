import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { errorResponseSchema } from '@pixmill/contract/errors';
import { INSTALL_ID_HEADER } from '@pixmill/contract/tasks';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { ApiInstance } from './types';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };

function addErrorResponse(responses: unknown): object {
  return Object.assign({}, responses, { default: errorResponseSchema.describe('An error') });
}

const documentRoute: SwaggerTransform = (route) =>
  jsonSchemaTransform({ ...route, schema: { ...route.schema, response: addErrorResponse(route.schema?.response) } });

/** Documents a multipart body. It is streamed, so the route has no body schema to derive it from. */
export const documentFileUpload: SwaggerTransform = (route) => {
  const { schema, url } = documentRoute(route);
  const body = { type: 'object', required: ['file'], properties: { file: BINARY_SCHEMA } };
  return { url, schema: { ...schema, consumes: ['multipart/form-data'], body } };
};

export const documentFileDownload: SwaggerTransform = (route) => {
  const { schema, url } = documentRoute(route);
  const fileResponse = { description: 'The file', content: { '*/*': { schema: BINARY_SCHEMA } } };
  return { url, schema: { ...schema, response: Object.assign({ 200: fileResponse }, schema.response) } };
};

/** Serves the OpenAPI document, generated from the zod schemas of the routes that are registered after this call. */
export async function registerOpenApi(app: ApiInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pixmill API', version: '1.0.0' },
      components: {
        securitySchemes: {
          installId: { type: 'apiKey', in: 'header', name: INSTALL_ID_HEADER, description: 'A random UUID' },
          accessToken: { type: 'http', scheme: 'bearer' },
        },
      },
      security: [{ installId: [] }, { installId: [], accessToken: [] }],
    },
    transform: documentRoute,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
