import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { type ApiClient, useApi } from '@/api/apiClient';
import { hasErrorCode, isTransientError } from '@/api/ApiError';
import type { Schemas } from '@/api/types';

const MAX_RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 500;

/** Uploads a local JPEG. Only a network error or a 5xx is retried. */
export async function uploadPhoto(
  api: ApiClient,
  uri: string,
  onProgress: (fraction: number) => void
): Promise<Schemas['Photo']> {
  for (let retryCount = 0; ; retryCount++) {
    try {
      onProgress(0);
      return await api.upload('/media', { uri, name: 'photo.jpg', type: 'image/jpeg' }, onProgress);
    } catch (error) {
      if (retryCount === MAX_RETRY_COUNT || !isTransientError(error)) throw error;
      await new Promise(resolve => setTimeout(resolve, FIRST_RETRY_DELAY_MS * 2 ** retryCount));
    }
  }
}

interface PhotoSubmission {
  /** From 0 to 1 during an upload, otherwise null. */
  uploadProgress: number | null;
  /** Uploads the photo of a `PhotoField` unless the server has it, then calls `save`. */
  saveWithPhoto: <Result>(
    uri: string,
    save: (photoUrl: string) => Promise<Result>
  ) => Promise<Result>;
}

export function usePhotoSubmission(): PhotoSubmission {
  const api = useApi();
  const [progress, setProgress] = useState(0);
  // A retry reuses the upload, which also lets the server recognize the repeated request.
  const urlsByUri = useRef(new Map<string, string>());
  const upload = useMutation({
    mutationFn: (uri: string) => uploadPhoto(api, uri, setProgress),
    meta: { showsOwnError: true, skipsInvalidation: true },
  });

  return {
    uploadProgress: upload.isPending ? progress : null,
    async saveWithPhoto(uri, save) {
      const url = uri.startsWith('http')
        ? uri
        : (urlsByUri.current.get(uri) ?? (await upload.mutateAsync(uri)).url);
      urlsByUri.current.set(uri, url);
      return save(url).catch((error: unknown) => {
        // The upload has expired, so the next attempt repeats it.
        if (hasErrorCode(error, 'invalid_photo')) urlsByUri.current.delete(uri);
        throw error;
      });
    },
  };
}
