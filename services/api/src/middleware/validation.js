import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import { LIMITS } from '../limits.js';
import { openApiDocument } from '../openapi.js';

function trimStrings(key, value) {
  return typeof value === 'string' ? value.trim() : value;
}

/** Creates the middleware that parses JSON and checks the request against the OpenAPI file. */
export function createRequestValidator() {
  return [
    express.json({ limit: LIMITS.jsonBytes, reviver: trimStrings }),
    OpenApiValidator.middleware({
      // The validator rewrites the document that it is given.
      apiSpec: structuredClone(openApiDocument),
      // Without full mode, 31 February is a valid date.
      ajvFormats: { mode: 'full' },
      validateSecurity: false,
      fileUploader: false,
    }),
  ];
}
