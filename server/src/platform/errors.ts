import type { ContentfulStatusCode } from 'hono/utils/http-status';

/** An expected refusal. The app translates `code`, and shows `message` for an unknown one. */
export class AppError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options);
  }
}

export function createNotFoundError(resourceName: string, id: string): AppError {
  return new AppError(404, 'not_found', `${resourceName} ${id} was not found.`);
}
