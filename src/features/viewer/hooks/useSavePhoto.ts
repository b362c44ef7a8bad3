import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { playHaptic } from '@/components/haptics';
import { showInfoToast, showSuccessToast } from '@/components/toasts';
import { useServices } from '@/services/services';

/** Saves the watermarked copy to the device's library, and reports the outcome in a toast. */
export function useSavePhoto(): UseMutationResult<unknown, Error, Schemas['Photo']> {
  const { t } = useTranslation('viewer');
  const { photoLibrary } = useServices();
  return useMutation({
    mutationFn: photo => photoLibrary.savePhoto(photo.watermarkedUrl),
    onSuccess: outcome => {
      if (outcome === 'denied') return showInfoToast(t('save.denied'));
      playHaptic('success');
      showSuccessToast(t('save.done'));
    },
    onError: () => showInfoToast(t('save.failed')),
    meta: { showsOwnError: true, skipsInvalidation: true },
  });
}
