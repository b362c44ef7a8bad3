import { Ajv2020 } from 'ajv/dist/2020.js';
import { routes } from '../src/routes.ts';

const document = routes.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Test', version: '0' },
});

/** Every documented route, as `{ method, path, security, responses, … }`. */
export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    ...operation,
    method: method.toUpperCase(),
    path,
  }))
);

// Hono does not filter a response by its schema, so an undeclared property is a leak.
function forbidUndeclaredProperties(schema) {
  return JSON.parse(JSON.stringify(schema), (_key, value) =>
    value?.type === 'object' && value.properties ? { additionalProperties: false, ...value } : value
  );
}

const ajv = new Ajv2020({ strict: false, validateFormats: false });
const validatorsByRoute = new Map();

function findOperation(method, url) {
  const { pathname } = new URL(url, 'http://localhost');
  const candidates = operations.filter(operation => operation.method === method);
  return (
    candidates.find(({ path }) => path === pathname) ??
    candidates.find(({ path }) =>
      new RegExp(`^${path.replace(/\{\w+\}/g, '[^/]+')}$`).test(pathname)
    )
  );
}

export function assertMatchesSchema(method, url, body) {
  const operation = findOperation(method, url);
  const route = `${method} ${operation.path}`;
  if (!validatorsByRoute.has(route)) {
    const { schema } = operation.responses[200].content['application/json'];
    validatorsByRoute.set(
      route,
      ajv.compile(forbidUndeclaredProperties({ ...schema, components: document.components }))
    );
  }
  const validate = validatorsByRoute.get(route);
  if (!validate(body))
    throw new Error(`${route} does not match its schema: ${JSON.stringify(validate.errors)}`);
}

export function resolveSchema(schema) {
  return schema.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}
