import type { StaticScreenProps } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import type { Schemas } from '@/api/types';
import { ViewerControls } from '../components/ViewerControls';
import { ViewerPhoto } from '../components/ViewerPhoto';
import { usePullToClose } from '../hooks/usePullToClose';

const MAX_ZOOM = 4;
const PHOTO_GAP = 16;
/** A decoded photo takes up to 16 MB, so only the current one and its neighbors are mounted. */
const MOUNTED_PHOTO_COUNT = 3;

function renderPhoto(photo: Schemas['Photo']): ReactElement {
  return <ViewerPhoto photo={photo} />;
}

export function PhotoViewerScreen({
  route,
}: StaticScreenProps<{ photos: Schemas['Photo'][]; initialIndex: number }>): ReactElement {
  const { photos, initialIndex } = route.params;
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const { onVerticalPull, fadeStyle } = usePullToClose();
  const toggleControls = useCallback(() => setAreControlsVisible(isVisible => !isVisible), []);

  return (
    <View className="flex-1 bg-black">
      <StatusBar style="light" />
      <Gallery
        ref={galleryRef}
        data={photos}
        renderItem={renderPhoto}
        initialIndex={initialIndex}
        windowSize={MOUNTED_PHOTO_COUNT}
        gap={PHOTO_GAP}
        maxScale={MAX_ZOOM}
        tapOnEdgeToItem={false}
        onTap={toggleControls}
        onIndexChange={setIndex}
        onVerticalPull={onVerticalPull}
      />
      {areControlsVisible && (
        <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, fadeStyle]}>
          <ViewerControls
            photos={photos}
            index={index}
            onSelectIndex={selectedIndex => galleryRef.current?.setIndex(selectedIndex)}
          />
        </Animated.View>
      )}
    </View>
  );
}
