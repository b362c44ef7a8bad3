import { z } from 'zod';
import type { FacebookPage } from '../../platform/dependencies.ts';
import { MAX_COUNT } from './schemas.ts';

const API_VERSION = 'v23.0';
const POSTS_PER_REQUEST = 50;
const MAX_REQUEST_COUNT = 4;
const TIMEOUT_MS = 15_000;
const MAX_IMAGE_BYTES = 20 * 1024 * 1024;
const TOKEN_ERROR_CODES = [102, 190];
const THROTTLING_ERROR_CODES = [4, 17, 32, 341, 613, 80001];

const FIELDS = [
  'id',
  'message',
  'created_time',
  'permalink_url',
  'full_picture',
  'shares',
  'reactions.limit(0).summary(total_count)',
  'comments.limit(0).summary(total_count)',
];

const Count = z.int().min(0).max(MAX_COUNT);
const CountedEdge = z.object({ summary: z.object({ total_count: Count }).optional() }).optional();

// The API omits every field that has no value.
const PagePost = z.object({
  /** `{page-id}_{post-id}` */
  id: z.string().max(200),
  message: z.string().default(''),
  created_time: z.coerce.date(),
  permalink_url: z.string().default(''),
  full_picture: z.string().optional(),
  shares: z.object({ count: Count }).optional(),
  reactions: CountedEdge,
  comments: CountedEdge,
});

export type PagePost = z.infer<typeof PagePost>;

const PostsResponse = z.object({
  data: z.array(PagePost),
  paging: z
    .object({ cursors: z.object({ after: z.string() }).optional(), next: z.string().optional() })
    .optional(),
});

const ErrorResponse = z.object({ error: z.object({ code: z.int() }) });

/** The log records `code`, which tells the operator whether to renew the token or to wait. */
class GraphApiError extends Error {
  constructor(
    readonly code: string,
    message: string
  ) {
    super(message);
  }
}

/** The API's own message is dropped, because it can quote the access token. */
function createGraphError(status: number, body: unknown): GraphApiError {
  const graphCode = ErrorResponse.safeParse(body).data?.error.code ?? 0;
  const message = `The Graph API returned status ${status} and error code ${graphCode}.`;
  if (TOKEN_ERROR_CODES.includes(graphCode)) {
    return new GraphApiError('facebook_token_invalid', message);
  }
  if (THROTTLING_ERROR_CODES.includes(graphCode)) {
    return new GraphApiError('facebook_throttled', message);
  }
  return new GraphApiError(`facebook_error_${graphCode || status}`, message);
}

/** The Page's newest posts, up to POSTS_PER_REQUEST × MAX_REQUEST_COUNT. */
export async function fetchPagePosts(page: FacebookPage): Promise<PagePost[]> {
  const url = new URL(`/${API_VERSION}/${page.pageId}/published_posts`, page.graphUrl);
  url.searchParams.set('fields', FIELDS.join(','));
  url.searchParams.set('limit', String(POSTS_PER_REQUEST));

  const posts: PagePost[] = [];
  for (let requestCount = 0; requestCount < MAX_REQUEST_COUNT; requestCount++) {
    const response = await fetch(url, {
      headers: { Authorization: `Bearer ${page.accessToken}` },
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const body: unknown = await response.json().catch(() => null);
    if (!response.ok) throw createGraphError(response.status, body);

    const { data, paging } = PostsResponse.parse(body);
    posts.push(...data);
    // A short or empty page can have a successor. Only a missing `next` marks the end.
    if (!paging?.next || !paging.cursors) break;
    url.searchParams.set('after', paging.cursors.after);
  }
  return posts;
}

/** Downloads only from Meta's image servers and from the configured API origin. */
export async function downloadPicture(page: FacebookPage, pictureUrl: string): Promise<Buffer> {
  const { origin } = new URL(pictureUrl);
  if (!/^https:\/\/[\w.-]+\.fbcdn\.net$/.test(origin) && origin !== new URL(page.graphUrl).origin) {
    throw new GraphApiError('facebook_picture_origin', `${origin} is not an image server of Meta.`);
  }
  const response = await fetch(pictureUrl, {
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok || !response.body) throw createGraphError(response.status, null);

  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > MAX_IMAGE_BYTES) {
      throw new GraphApiError('image_too_large', `The picture exceeds ${MAX_IMAGE_BYTES} bytes.`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
