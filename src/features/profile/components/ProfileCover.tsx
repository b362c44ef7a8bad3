import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Schemas } from '@/api/types';
import { RemotePhoto } from '@/components/RemotePhoto';
import { gradients } from '@/theme/colors';

const HEIGHT_BELOW_STATUS_BAR = 170;

/** A member without a setup gets the brand gradient. */
export function ProfileCover({ photo }: { photo: Schemas['Photo'] | null }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={{ height: insets.top + HEIGHT_BELOW_STATUS_BAR }}>
      {photo ? (
        <RemotePhoto photo={photo} size="full" className="flex-1" />
      ) : (
        <LinearGradient
          colors={gradients.wallet}
          start={{ x: 0, y: 1 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
