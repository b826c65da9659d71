// Checks the traffic of the in-memory server against the real server's OpenAPI description.
import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import openApi from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false }));
ajv.addSchema({ components: openApi.components }, 'openapi');

const validators = new Map();
const violations = [];

/** `route` is a method and an OpenAPI path, such as "GET /rides/{ride_id}". */
export function findOperation(route) {
  const [method, path] = route.split(' ');
  return openApi.paths[path]?.[method.toLowerCase()];
}

function checkContent(description, content, value) {
  const schema = content?.['application/json']?.schema;
  if (!schema) return;
  if (!validators.has(schema)) {
    const absoluteSchema = JSON.stringify(schema).replaceAll('"#/', '"openapi#/');
    validators.set(schema, ajv.compile(JSON.parse(absoluteSchema)));
  }
  const validate = validators.get(schema);
  if (!validate(value)) reportViolation(`${description}: ${ajv.errorsText(validate.errors)}`);
}

export function checkRequest(route, body) {
  checkContent(`${route} request`, findOperation(route).requestBody?.content, body);
}

export function checkResponse(route, body) {
  const [, response] = Object.entries(findOperation(route).responses).find(([status]) =>
    status.startsWith('2'),
  );
  checkContent(`${route} response`, response.content, body);
}

export function reportViolation(message) {
  violations.push(message);
}

export function takeContractViolations() {
  return violations.splice(0);
}
