import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { playHaptic } from '@/components/haptics';
import { SuccessSheet } from '@/components/sheets/SuccessSheet';
import type { AddressChoice } from '@/features/addresses/hooks/useAddressChoice';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';
import { useServices } from '@/services/services';
import { RedeemSheet } from './RedeemSheet';
import { RedemptionSummary } from './RedemptionSummary';

interface RedeemButtonProps {
  gift: Schemas['Gift'];
  /** Undefined for a guest. */
  account: Schemas['Account'] | undefined;
  addressChoice: AddressChoice;
}

export function RedeemButton({ gift, account, addressChoice }: RedeemButtonProps): ReactElement {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  const { crypto } = useServices();
  // One id for the life of the screen, which a success closes, so that no retry redeems twice.
  const [redemptionId] = useState(() => crypto.generateUuid());
  const [isConfirming, setIsConfirming] = useState(false);
  const [redemption, setRedemption] = useState<Schemas['Redemption'] | null>(null);
  const { address, query: addressQuery } = addressChoice;
  const isIneligible =
    account !== undefined && (account.role === 'staff' || account.walletBalance < gift.cost);

  function finishRedemption(result: Schemas['Redemption']): void {
    playHaptic('success');
    setIsConfirming(false);
    setRedemption(result);
  }

  return (
    <>
      <Button
        label={t(gift.stock === 0 ? 'outOfStock' : 'detail.redeem')}
        isDisabled={gift.stock === 0 || isIneligible || addressQuery.isLoading}
        requiresConnection
        onPress={
          address ? () => runAsMember(() => setIsConfirming(true)) : addressChoice.addAddress
        }
      />
      {isConfirming && account && address && (
        <RedeemSheet
          redemptionId={redemptionId}
          gift={gift}
          address={address}
          balance={account.walletBalance}
          onRedeemed={finishRedemption}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {redemption && (
        <SuccessSheet
          title={t('success.title')}
          message={t('success.message')}
          onClose={() => navigation.dispatch(StackActions.replace('MyDeliveries'))}
        >
          <RedemptionSummary gift={gift} cost={redemption.cost} address={redemption.address} />
        </SuccessSheet>
      )}
    </>
  );
}
