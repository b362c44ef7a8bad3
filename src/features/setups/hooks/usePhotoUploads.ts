import { useEffect, useRef, useState } from 'react';
import { useApi } from '@/api/apiClient';
import { ApiError } from '@/api/ApiError';
import { uploadPhoto } from '@/features/photos/api/hooks';
import { i18n } from '@/i18n/i18n';
import { useServices } from '@/services/services';
import type { DraftPhoto } from '../setupFormValues';

/** Undefined once the server has the photo. `progress` is from 0 to 1. */
export type UploadState = { progress: number } | { error: unknown } | undefined;

export interface PhotoUploads {
  statesById: Record<string, UploadState>;
  /** Resolves to the photo's URL. It joins an upload under way, and repeats one that failed. */
  ensureUploaded: (photo: DraftPhoto) => Promise<string>;
  /** A queued upload is skipped, and a finished one is repeated when it is next needed. */
  discardUpload: (photo: DraftPhoto) => void;
}

function throwUnreadableError(): never {
  throw new ApiError('unreadable_photo', i18n.t('photos:unreadable'), 415);
}

/** One photo at a time: decoding takes about 50 MB, and parallel uploads share one timeout. */
export function usePhotoUploads(): PhotoUploads {
  const api = useApi();
  const { photoProcessor } = useServices();
  const [statesById, setStatesById] = useState<PhotoUploads['statesById']>({});
  const [uploadsById] = useState(() => new Map<string, Promise<string>>());
  const queueTail = useRef<Promise<unknown>>(Promise.resolve());

  useEffect(() => () => uploadsById.clear(), [uploadsById]);

  function setUploadState(id: string, state: UploadState): void {
    setStatesById(states => ({ ...states, [id]: state }));
  }

  async function runUpload({ id, previewUri }: DraftPhoto): Promise<string> {
    if (!uploadsById.has(id)) throw new Error(`The upload of photo ${id} was cancelled.`);
    const jpegUri = await photoProcessor.convertToJpeg(previewUri).catch(throwUnreadableError);
    return (await uploadPhoto(api, jpegUri, progress => setUploadState(id, { progress }))).url;
  }

  function enqueueUpload(photo: DraftPhoto): Promise<string> {
    const upload = queueTail.current.then(() => runUpload(photo));
    uploadsById.set(photo.id, upload);
    setUploadState(photo.id, { progress: 0 });
    queueTail.current = upload.then(
      () => setUploadState(photo.id, undefined),
      (error: unknown) => {
        uploadsById.delete(photo.id);
        setUploadState(photo.id, { error });
      }
    );
    return upload;
  }

  return {
    statesById,
    ensureUploaded: photo =>
      photo.savedUrl
        ? Promise.resolve(photo.savedUrl)
        : (uploadsById.get(photo.id) ?? enqueueUpload(photo)),
    discardUpload: photo => void uploadsById.delete(photo.id),
  };
}
