import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Hero } from '@/components/layout/HeroScreen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { BadgeStrip } from '@/features/badges/components/BadgeStrip';
import { RankTitleChip } from '@/features/ranks/components/RankTitleChip';
import { formatWithPattern } from '@/i18n/format';
import { AvatarEditor } from './AvatarEditor';
import { ProfileAvatar } from './ProfileAvatar';
import { ProfileCover } from './ProfileCover';
import { ProfileStats } from './ProfileStats';

interface ProfileOverviewProps {
  profile: Schemas['Profile'];
  isOwn: boolean;
  onBlock: () => void;
}

/** Everything above the grid of setups. */
export function ProfileOverview({ profile, isOwn, onBlock }: ProfileOverviewProps): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <Hero photo={<ProfileCover photo={profile.cover} />}>
      <View className="-mt-[52px] gap-2">
        <View className="-ml-1 flex-row items-end justify-between">
          {isOwn ? (
            <AvatarEditor member={profile} />
          ) : (
            <>
              <ProfileAvatar member={profile} />
              <Button
                variant="secondary"
                isCompact
                icon={Ban}
                label={t('block')}
                requiresConnection
                onPress={onBlock}
              />
            </>
          )}
        </View>
        <View>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="heading" role="heading" className="shrink">
              @{profile.handle}
            </Text>
            {profile.isStaff ? (
              <Chip tone="accent" icon={ShieldCheck} label={t('staff')} />
            ) : (
              <RankTitleChip points={profile.points} />
            )}
          </View>
          <Text variant="caption" color="textMuted" className="my-1">
            {t('memberSince', { month: formatWithPattern(profile.createdAt, t('monthPattern')) })}
          </Text>
        </View>
        <ProfileStats profile={profile} />
      </View>
      <BadgeStrip userId={profile.id} />
      <Section title={t('stats.setupCount')} />
    </Hero>
  );
}
