import { api } from '@watchround/core/api';
import { download, pathFields, type Route } from '@watchround/core/route';
import { mediaRoutes } from '@watchround/core/routes/media';
import { staffRoutes } from '@watchround/core/routes/staff';
import { z } from 'zod';

const jsonSchema = (schema: z.ZodType, io: 'input' | 'output') =>
  z.toJSONSchema(schema, { io, unrepresentable: 'any' });

const asJson = (schema: object) => ({ content: { 'application/json': { schema } } });
const file = { type: 'string', format: 'binary' };
const upload = {
  content: { 'multipart/form-data': { schema: { type: 'object', properties: { file } } } },
};
const multipartRoutes: Route[] = [mediaRoutes.upload, staffRoutes.importFile];
const refusal = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});

function describeInput(route: Route) {
  const schema = jsonSchema(route.input, 'input');
  const { properties = {}, required = [] } = schema;
  const inPath = pathFields(route);
  const hasJsonBody = route.method !== 'GET' && !multipartRoutes.includes(route);
  const isInBody = (name: string) => hasJsonBody && !inPath.includes(name);
  const parameters = Object.entries(properties)
    .filter(([name]) => !isInBody(name))
    .map(([name, field]) => ({
      name,
      in: inPath.includes(name) ? 'path' : 'query',
      required: required.includes(name),
      schema: field,
    }));
  if (route.method === 'GET') return { parameters };
  const body = {
    ...schema,
    properties: Object.fromEntries(Object.entries(properties).filter(([name]) => isInBody(name))),
    required: required.filter(isInBody),
  };
  return { parameters, requestBody: hasJsonBody ? asJson(body) : upload };
}

function describe(module: string, name: string, route: Route) {
  const content =
    route.output === download
      ? { content: { '*/*': { schema: file } } }
      : asJson(jsonSchema(route.output, 'output'));
  return {
    operationId: `${module}.${name}`,
    tags: [module],
    summary: route.summary,
    description: `Audience: ${[route.audience].flat().join(', ')}`,
    security: route.audience === 'public' ? [] : [{ bearer: [] }],
    ...describeInput(route),
    responses: {
      200: { description: 'Done', ...content },
      '4XX': { $ref: '#/components/responses/refusal' },
    },
  };
}

export function openApiDocument(publicUrl: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [module, table] of Object.entries(api)) {
    for (const [name, route] of Object.entries<Route>(table)) {
      const operations = (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {});
      operations[route.method.toLowerCase()] = describe(module, name, route);
    }
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Watchround', version: '1' },
    servers: [{ url: publicUrl }],
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: { refusal: { description: 'Refused', ...asJson(jsonSchema(refusal, 'output')) } },
    },
    paths,
  };
}
