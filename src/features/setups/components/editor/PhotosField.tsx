import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Sortable from 'react-native-sortables';
import { getErrorMessage } from '@/api/ApiError';
import { limits } from '@/api/generated/limits';
import { FieldError } from '@/components/form/Field';
import { type Form, getFieldError } from '@/components/form/useForm';
import { playHaptic } from '@/components/haptics';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useServices } from '@/services/services';
import type { PhotoUploads } from '../../hooks/usePhotoUploads';
import type { DraftPhoto, SetupFormValues } from '../../setupFormValues';
import { AddPhotosTile } from './AddPhotosTile';
import { DraftPhotoTile, DRAG_ACTIVATION_DELAY_MS } from './DraftPhotoTile';
import { MovePhotoSheet } from './MovePhotoSheet';

const MAX_PHOTO_COUNT = limits.SetupInput.photoUrls;
const ADD_TILE = 'add';

type GridItem = DraftPhoto | typeof ADD_TILE;

interface PhotosFieldProps {
  form: Form<SetupFormValues>;
  uploads: PhotoUploads;
}

export function PhotosField({ form, uploads }: PhotosFieldProps): ReactElement {
  const { t } = useTranslation('setups');
  const { crypto } = useServices();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { photos } = form.values;
  const remainingCount = MAX_PHOTO_COUNT - photos.length;
  const canReorder = photos.length > 1;
  const failure = photos
    .map(photo => uploads.statesById[photo.id])
    .find(state => state !== undefined && 'error' in state);
  const setPhotos = (nextPhotos: DraftPhoto[]): void =>
    void form.setFieldValue('photos', nextPhotos);

  function addPhotos(uris: string[]): void {
    const addedPhotos = uris.map(previewUri => ({ id: crypto.generateUuid(), previewUri }));
    setPhotos([...photos, ...addedPhotos]);
    for (const photo of addedPhotos) void uploads.ensureUploaded(photo);
  }

  function removePhoto(photo: DraftPhoto): void {
    uploads.discardUpload(photo);
    setPhotos(photos.filter(({ id }) => id !== photo.id));
  }

  function movePhoto(fromIndex: number, toIndex: number): void {
    const reordered = [...photos];
    reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
    setPhotos(reordered);
  }

  function renderItem({ item, index }: { item: GridItem; index: number }): ReactElement {
    if (item === ADD_TILE) {
      return (
        <Sortable.Handle mode="fixed-order">
          <AddPhotosTile maxCount={remainingCount} onPicked={addPhotos} />
        </Sortable.Handle>
      );
    }
    return (
      <Sortable.Handle>
        <DraftPhotoTile
          photo={item}
          index={index}
          uploadState={uploads.statesById[item.id]}
          onPress={() => canReorder && setSelectedIndex(index)}
          onRetry={() => void uploads.ensureUploaded(item)}
          onRemove={() => removePhoto(item)}
        />
      </Sortable.Handle>
    );
  }

  return (
    <Section
      title={t('photos.title')}
      accessory={
        <Text variant="caption" color="textMuted" className="shrink text-right">
          {t('photos.count', { count: photos.length, limit: MAX_PHOTO_COUNT })}
          {canReorder && ` · ${t('photos.reorderHint')}`}
        </Text>
      }
    >
      <Sortable.Grid<GridItem>
        customHandle
        dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
        columns={3}
        columnGap={8}
        rowGap={8}
        data={remainingCount > 0 ? [...photos, ADD_TILE] : photos}
        keyExtractor={item => (item === ADD_TILE ? item : item.id)}
        renderItem={renderItem}
        onDragStart={() => playHaptic('tap')}
        onDragEnd={({ fromIndex, toIndex }) => movePhoto(fromIndex, toIndex)}
      />
      <FieldError
        message={failure ? getErrorMessage(failure.error) : getFieldError(form, 'photos')}
      />
      {selectedIndex !== null && (
        <MovePhotoSheet
          index={selectedIndex}
          photoCount={photos.length}
          onMove={toIndex => movePhoto(selectedIndex, toIndex)}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </Section>
  );
}
