import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { playHaptic } from '@/components/haptics';
import { ScreenContent, ScreenFooter } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Text } from '@/components/Text';
import { showInfoToast, showSuccessToast } from '@/components/toasts';
import { useDrawVerification } from '../hooks/useDrawVerification';
import { GiveawayCaption } from './GiveawayCaption';
import { GiveawayReference } from './GiveawayReference';
import { GiveawayWinner } from './GiveawayWinner';
import { OwnTicketChips } from './OwnTicketChips';
import { PrizeLine } from './PrizeLine';
import { VerifyPanel } from './VerifyPanel';

interface DrawnGiveawayProps {
  giveaway: Schemas['GiveawayDetail'];
  seed: string;
}

export function DrawnGiveaway({ giveaway, seed }: DrawnGiveawayProps): ReactElement {
  const { t } = useTranslation('giveaways');
  const { inputs, verification } = useDrawVerification(giveaway, seed);

  async function repeatVerification(): Promise<void> {
    const { data, isError } = await verification.refetch();
    const isValid = !isError && data?.isValid;
    playHaptic(isValid ? 'success' : 'failure');
    if (isValid) showSuccessToast(t('verify.passed'));
    else showInfoToast(t(isError ? 'verify.unavailable' : 'verify.failedAgain'));
  }

  return (
    <>
      <ScreenContent>
        <View className="flex-row items-center gap-3">
          <RemotePhoto
            photo={giveaway.image}
            size="thumbnail"
            className="size-[88px] rounded-photo"
          />
          <View className="flex-1 gap-1">
            <Text variant="subheading" role="heading">
              {giveaway.title}
            </Text>
            <GiveawayCaption giveaway={giveaway} />
            <OwnTicketChips giveaway={giveaway} />
          </View>
        </View>
        <PrizeLine prize={giveaway.prize} />
        {/* Above the winner, because the result lines can be below the fold. */}
        {verification.data?.isValid === false && (
          <Notice tone="danger" icon={ShieldAlert} message={t('verify.failed')} />
        )}
        <GiveawayWinner giveaway={giveaway} />
        <VerifyPanel inputs={inputs} verification={verification} />
        <GiveawayReference giveaway={giveaway} />
      </ScreenContent>
      <ScreenFooter>
        <Button
          variant="secondary"
          label={t('verify.again')}
          onPress={() => void repeatVerification()}
        />
      </ScreenFooter>
    </>
  );
}
