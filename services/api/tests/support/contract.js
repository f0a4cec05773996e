import { getSchemaValidator, openApiDocument } from '../../src/openapi.js';

const JSON_SCHEMA_POINTER = 'content/application~1json/schema';

/** Every operation of the OpenAPI file. */
export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    name: operation.operationId,
    access: operation['x-access'],
    method,
    path,
    requiresBody: Boolean(operation.requestBody) && !operation.requestBody.$ref?.endsWith('File'),
    pattern: new RegExp(`^/v1${path.replace(/\{\w+\}/g, '[^/?]+')}(\\?|$)`),
    responses: operation.responses,
    pointer: `#/paths/${encodeURIComponent(path.replaceAll('/', '~1'))}/${method}`,
  }))
);

/** Every op type of the OpenAPI file. */
export const OP_TYPES = Object.entries(openApiDocument.components.schemas)
  .filter(([name]) => /.Op$/.test(name))
  .map(([, schema]) => ({ name: schema.properties.type.const, access: schema['x-access'] }));

function getResponsePointer(method, path, status) {
  if (status >= 400) return '#/components/responses/Error';
  const operation = OPERATIONS.find(item => item.method === method && item.pattern.test(path));
  const definition = operation?.responses[status];
  if (!definition) throw new Error(`The OpenAPI file has no ${status} for ${method} ${path}.`);
  return definition.$ref ?? `${operation.pointer}/responses/${status}`;
}

/** Throws unless the OpenAPI file describes the status and the JSON body of `response`. */
export function assertDocumentedResponse(method, path, response) {
  const pointer = getResponsePointer(method, path, response.status);
  if (response.status === 204 || pointer === '#/components/responses/File') return;
  const validate = getSchemaValidator(`${pointer}/${JSON_SCHEMA_POINTER}`);
  if (!validate(response.body)) {
    const errors = JSON.stringify(validate.errors);
    throw new Error(`${method} ${path} answered ${response.text}, which violates ${errors}.`);
  }
}
