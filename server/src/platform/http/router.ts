import { OpenAPIHono, z } from '@hono/zod-openapi';
import type { Dependencies } from '../dependencies.ts';
import { AppError } from '../errors.ts';

export interface AppEnv {
  Variables: { dependencies: Dependencies };
}

export type Router = OpenAPIHono<AppEnv>;

type JsonContent<Schema> = Record<'application/json', { schema: Schema }>;

const MAX_REPORTED_ISSUE_COUNT = 5;

const ErrorBody = z
  .object({ code: z.string(), message: z.string(), requestId: z.string().optional() })
  .openapi('ErrorBody');

export function createRouter(): Router {
  return new OpenAPIHono<AppEnv>({
    defaultHook: result => {
      if (result.success) return;
      const issues = result.error.issues
        .slice(0, MAX_REPORTED_ISSUE_COUNT)
        .map(issue => `${issue.path.join('.') || result.target}: ${issue.message}`);
      throw new AppError(400, 'validation_failed', issues.join('; '));
    },
  });
}

export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema
): { required: true; content: JsonContent<Schema> } {
  // Without `required`, a request that has no body skips validation.
  return { required: true, content: { 'application/json': { schema } } };
}

export const errorResponses = {
  '4XX': {
    description: 'The request was refused',
    content: { 'application/json': { schema: ErrorBody } },
  },
};

export function describeJsonResponses<Schema extends z.ZodType>(
  schema: Schema
): { 200: { description: string; content: JsonContent<Schema> } } & typeof errorResponses {
  return {
    200: { description: 'Success', content: { 'application/json': { schema } } },
    ...errorResponses,
  };
}

export const emptyResponses = { 204: { description: 'Success' }, ...errorResponses };
