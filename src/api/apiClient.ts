import { createContext, useContext } from 'react';
import type { Services } from '@/services/services';
import type { LocalFile } from '@/services/photos';
import type { paths } from './generated/schema';
import { createHttpClient } from './httpClient';

const UPLOAD_TIMEOUT_MS = 60_000;

type Method = 'get' | 'post' | 'put' | 'delete';

type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, object> ? P : never;
}[keyof paths];

type RequestOptions<Operation> = (Operation extends { parameters: infer Parameters }
  ? Parameters
  : never) &
  (Operation extends { requestBody: { content: { 'application/json': infer Body } } }
    ? { body: Body }
    : unknown);

type ResponseBody<Operation> = Operation extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : undefined;

/** The options argument is optional when the route has no required parameter or body. */
type RequestArguments<Options> =
  Record<never, never> extends Options ? [options?: Options] : [options: Options];

type RequestFunction<M extends Method> = <P extends PathWith<M>>(
  path: P,
  ...options: RequestArguments<RequestOptions<paths[P][M]>>
) => Promise<ResponseBody<paths[P][M]>>;

/** Typed by the server's OpenAPI file: `api.get('/contests/{id}', { path: { id } })`. */
export type ApiClient = { [M in Method]: RequestFunction<M> } & {
  /** `onProgress` receives a fraction from 0 to 1. */
  upload<P extends PathWith<'post'>>(
    path: P,
    file: LocalFile,
    onProgress?: (fraction: number) => void
  ): Promise<ResponseBody<paths[P]['post']>>;
};

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

export function createApiClient({ apiUrl, tokenStorage, createUploadPart }: Services): ApiClient {
  const sendRequest = createHttpClient(apiUrl, tokenStorage);

  function createRequestFunction<M extends Method>(method: M): RequestFunction<M> {
    return (pathTemplate, ...[options]) => {
      const { path = {}, query, body } = (options ?? {}) as UntypedOptions;
      const url = pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
        encodeURIComponent(path[name] ?? '')
      );
      return sendRequest({ method, url, params: query, data: body });
    };
  }

  return {
    get: createRequestFunction('get'),
    post: createRequestFunction('post'),
    put: createRequestFunction('put'),
    delete: createRequestFunction('delete'),
    async upload(url, file, onProgress) {
      const data = new FormData();
      // The DOM typing of FormData lacks React Native's file part.
      data.append('file', (await createUploadPart(file)) as Blob);
      return sendRequest({
        method: 'post',
        url,
        data,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: event => onProgress?.(event.progress ?? 0),
      });
    },
  };
}

export const ApiContext = createContext<ApiClient | null>(null);

export function useApi(): ApiClient {
  const api = useContext(ApiContext);
  if (!api) throw new Error('useApi must be called inside ApiContext.');
  return api;
}
