import { object, string, type StringSchema } from 'yup';
import { limits } from '@/api/generated/limits';
import { getServerTime } from '@/api/serverClock';
import type { Schemas } from '@/api/types';
import { parseInteger, createRequiredTextSchema } from '@/components/form/validators';
import { i18n } from '@/i18n/i18n';

/** The server adds a missing `https://`. */
const LINK_PATTERN = /^(https:\/\/\S+|[\w.-]+\.\w+\/\S*)$/i;

interface PostFormValues {
  permalink: string;
  excerpt: string;
  likes: string;
  comments: string;
  shares: string;
  postedAt: Date;
  imageUri: string;
}

function createCountSchema(maximum: number): StringSchema {
  return string().test(
    'count',
    () => i18n.t('feed:form.invalidCount'),
    (text = '') => (parseCount(text) ?? 0) <= maximum
  );
}

export const postSchema = object({
  permalink: createRequiredTextSchema(limits.PostInput.permalink).matches(LINK_PATTERN, {
    message: () => i18n.t('feed:errors.invalid_post_link'),
    excludeEmptyString: true,
  }),
  excerpt: createRequiredTextSchema(limits.PostInput.excerpt),
  likes: createCountSchema(limits.PostInput.likes),
  comments: createCountSchema(limits.PostInput.comments),
  shares: createCountSchema(limits.PostInput.shares),
});

export function getInitialPostValues(post: Schemas['StaffPost'] | undefined): PostFormValues {
  return {
    permalink: post?.permalink ?? '',
    excerpt: post?.excerpt ?? '',
    likes: String(post?.likes ?? ''),
    comments: String(post?.comments ?? ''),
    shares: String(post?.shares ?? ''),
    postedAt: new Date(post?.postedAt ?? getServerTime()),
    imageUri: post?.imageUrl ?? '',
  };
}

function parseCount(text: string): number | null {
  return text.trim() === '' ? null : parseInteger(text);
}

export function toPostInput(values: PostFormValues, imageUrl: string | null): Schemas['PostInput'] {
  return {
    permalink: values.permalink,
    excerpt: values.excerpt,
    likes: parseCount(values.likes),
    comments: parseCount(values.comments),
    shares: parseCount(values.shares),
    postedAt: values.postedAt.toISOString(),
    imageUrl,
  };
}
