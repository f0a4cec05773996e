import { readFileSync } from 'node:fs';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import YAML from 'yaml';

export const openApiDocument = YAML.parse(
  readFileSync(new URL('../openapi/v1.yaml', import.meta.url), 'utf8')
);

// Not strict, because the document holds OpenAPI keywords around its JSON schemas.
const ajv = addFormats(new Ajv({ strict: false })).addSchema(openApiDocument, 'openapi');

/**
 * @param {string} pointer JSON pointer to a schema, such as `#/components/schemas/Card`.
 * @returns {import('ajv').ValidateFunction}
 */
export function getSchemaValidator(pointer) {
  return ajv.getSchema(`openapi${pointer}`);
}
