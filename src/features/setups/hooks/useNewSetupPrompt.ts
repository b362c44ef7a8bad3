import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '@/components/states/EmptyState';
import { useMemberAction } from '@/features/auth/hooks/useMemberAction';

/** The empty state of a list of setups. Its action opens the editor, or sign-in for a guest. */
export function useNewSetupPrompt(): Required<EmptyStateProps> {
  const { t } = useTranslation('setups');
  const navigation = useNavigation();
  const runAsMember = useMemberAction();
  return {
    icon: Plus,
    title: t('emptyTitle'),
    message: t('emptyMessage'),
    action: {
      label: t('build'),
      requiresConnection: true,
      onPress: () => runAsMember(() => navigation.navigate('SetupEditor', {})),
    },
  };
}
