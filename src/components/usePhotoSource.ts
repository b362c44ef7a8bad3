import type { ImageProps } from 'expo-image';
import { useSessionStore } from '@/store/session';

/**
 * The props that load `uri` into an `Image`. The server gives a hidden photo only to staff, so
 * its request carries the token, and it stays out of the disk cache, which outlives the session.
 */
export function usePhotoSource(
  uri: string | null,
  requiresAuthorization: boolean | undefined
): Pick<ImageProps, 'source' | 'recyclingKey' | 'cachePolicy'> {
  const accessToken = useSessionStore(state =>
    requiresAuthorization ? state.session?.accessToken : undefined
  );
  if (!uri) return {};
  if (!accessToken) return { source: { uri }, recyclingKey: uri };
  return {
    source: { uri, headers: { Authorization: `Bearer ${accessToken}` } },
    recyclingKey: uri,
    cachePolicy: 'none',
  };
}
