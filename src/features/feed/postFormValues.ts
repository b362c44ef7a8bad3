import { object, string, type StringSchema } from 'yup';
import { limits } from '@/api/generated/limits';
import { getServerTime } from '@/api/serverClock';
import type { Schemas } from '@/api/types';
import { parseInteger, requiredText } from '@/components/form/validators';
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

function optionalCount(maximum: number): StringSchema {
  return string().test(
    'count',
    () => i18n.t('feed:form.invalidCount'),
    (text = '') => (parseCount(text) ?? 0) <= maximum
  );
}

export const postSchema = object({
  permalink: requiredText(limits.PostInput.permalink).matches(LINK_PATTERN, {
    message: () => i18n.t('feed:errors.invalid_post_link'),
    excludeEmptyString: true,
  }),
  excerpt: requiredText(limits.PostInput.excerpt),
  likes: optionalCount(limits.PostInput.likes),
  comments: optionalCount(limits.PostInput.comments),
  shares: optionalCount(limits.PostInput.shares),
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
