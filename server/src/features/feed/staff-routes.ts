import { createRoute } from '@hono/zod-openapi';
import { staffAccess } from '../../platform/http/access.ts';
import { fileBody, readUploadedFile } from '../../platform/http/file-upload.ts';
import { createPageSchema, TimeCursorQuery } from '../../platform/http/pagination.ts';
import {
  createRouter,
  emptyResponses,
  describeJsonBody,
  describeJsonResponses,
} from '../../platform/http/router.ts';
import { CreatedResource, IdParams } from '../../platform/http/schemas.ts';
import { importPostFile, previewPostFile } from './file-import/import-post-file.ts';
import { getStaffPost, listStaffPosts } from './queries.ts';
import { createPost, updatePost } from './save-post.ts';
import { ImportPreview, ImportResult, PostInput, StaffPost } from './schemas.ts';

const MAX_IMPORT_BYTES = 1024 * 1024;

export const feedStaffRoutes = createRouter();

feedStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'get',
    path: '/staff/posts',
    summary: 'List every feed post, hidden ones included',
    request: { query: TimeCursorQuery },
    responses: describeJsonResponses(createPageSchema(StaffPost)),
  }),
  async context =>
    context.json(
      await listStaffPosts(context.var.dependencies, context.req.valid('query').cursor),
      200
    )
);

feedStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'get',
    path: '/staff/posts/{id}',
    summary: 'Get a feed post',
    request: { params: IdParams },
    responses: describeJsonResponses(StaffPost),
  }),
  async context =>
    context.json(await getStaffPost(context.var.dependencies, context.req.valid('param').id), 200)
);

feedStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'post',
    path: '/staff/posts',
    summary: 'Add a post to the feed by its link',
    request: { body: describeJsonBody(PostInput) },
    responses: describeJsonResponses(CreatedResource),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    return context.json(await createPost(dependencies, viewer.id, context.req.valid('json')), 200);
  }
);

feedStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'put',
    path: '/staff/posts/{id}',
    summary: 'Edit a feed post',
    request: { params: IdParams, body: describeJsonBody(PostInput) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const { id } = context.req.valid('param');
    await updatePost(dependencies, viewer.id, id, context.req.valid('json'));
    return context.body(null, 204);
  }
);

feedStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'post',
    path: '/staff/post-imports/preview',
    summary: 'Read an XLSX or CSV file of at most 1 MB and 500 posts, without storing it',
    request: { body: fileBody },
    responses: describeJsonResponses(ImportPreview),
  }),
  async context => {
    const file = await readUploadedFile(context.req.raw, MAX_IMPORT_BYTES);
    return context.json(await previewPostFile(context.var.dependencies, file), 200);
  }
);

feedStaffRoutes.openapi(
  createRoute({
    ...staffAccess,
    method: 'post',
    path: '/staff/post-imports',
    summary: 'Add or update the posts in the valid rows of a previewed file',
    request: { body: fileBody },
    responses: describeJsonResponses(ImportResult),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    const file = await readUploadedFile(context.req.raw, MAX_IMPORT_BYTES);
    return context.json(await importPostFile(dependencies, viewer.id, file), 200);
  }
);
