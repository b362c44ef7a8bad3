const MAX_PERMALINK_LENGTH = 500;
const TRACKING_PARAMETER = /^(utm_|__|(fbclid|mibextid|rdid|share_url|sfnsn|ref|notif_\w+)$)/;
const FACEBOOK_HOST = /(^|\.)(facebook|fb)\.com$/;
const FACEBOOK_POST_PATH = /\/(?:posts|permalink)\/(?:[^/]+\/)?(\d+|pfbid\w+)$/;
const STARTS_WITH_HOST = /^[\w-]+(\.[\w-]+)+\//;

interface PostLink {
  permalink: string;
  /** Equal for every spelling of the link to one post. */
  externalId: string;
}

export function getFacebookExternalId(postId: string): string {
  return `facebook:${postId}`;
}

function getExternalId(url: URL): string {
  const path = url.pathname.replace(/\/$/, '');
  const query = new URLSearchParams(url.searchParams);
  query.sort();
  const resource = `${path}?${query.toString()}`;
  if (!FACEBOOK_HOST.test(url.hostname)) return url.host.replace(/^(www|m)\./, '') + resource;

  // A group has both a name and a number in links, so only the post's own id identifies it.
  const postId =
    FACEBOOK_POST_PATH.exec(path)?.[1] ?? query.get('story_fbid') ?? query.get('multi_permalinks');
  return postId ? getFacebookExternalId(postId) : `facebook.com${resource}`;
}

/** Null unless `text` is an HTTPS URL. The scheme may be omitted, as in an address bar. */
export function parsePostLink(text: string): PostLink | null {
  const href = STARTS_WITH_HOST.test(text) ? `https://${text}` : text;
  if (/\s/.test(href) || !URL.canParse(href)) return null;
  const url = new URL(href);
  if (url.protocol !== 'https:' || url.username || url.password) return null;

  url.hash = '';
  url.search = new URLSearchParams(
    [...url.searchParams].filter(([name]) => !TRACKING_PARAMETER.test(name))
  ).toString();
  if (url.href.length > MAX_PERMALINK_LENGTH) return null;
  return { permalink: url.href, externalId: getExternalId(url) };
}
