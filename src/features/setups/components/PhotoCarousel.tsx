import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Touchable } from '@/components/Touchable';

export function PhotoCarousel({ photos }: { photos: Schemas['Photo'][] }): ReactElement {
  const { t } = useTranslation('setups');
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const [activeIndex, setActiveIndex] = useState(0);

  return (
    <View>
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={photos}
        keyExtractor={photo => photo.url}
        // Only the visible photo and its neighbours are downloaded at full size.
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
        onScroll={event => setActiveIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        scrollEventThrottle={32}
        renderItem={({ item, index }) => (
          <Touchable
            label={t('detail.photo', { position: index + 1, count: photos.length })}
            onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
            style={{ width }}
          >
            <RemotePhoto photo={item} size="full" className="aspect-[8/7]" />
          </Touchable>
        )}
      />
      {photos.length > 1 && (
        <View
          pointerEvents="none"
          className="absolute bottom-8 flex-row gap-1 self-center rounded-full bg-overlay p-1.5"
        >
          {photos.map((photo, index) => (
            <View
              key={photo.url}
              className={clsx(
                'h-1.5 rounded-full',
                index === activeIndex ? 'w-5 bg-primary' : 'w-1.5 bg-on-dark-muted'
              )}
            />
          ))}
        </View>
      )}
    </View>
  );
}
