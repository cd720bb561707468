import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/Section';
import { useIsPremium } from '@/hooks/account/useSession';
import type { WhaleTransfer } from '@/services/api/schema';
import { WhalePreviewCard } from './WhalePreviewCard';

export function WhaleSection({ query }: { query: UseQueryResult<WhaleTransfer[]> }): ReactNode {
  const { t } = useTranslation('whales');
  const navigation = useNavigation();
  const isPremium = useIsPremium();

  const openFeed = (transferId?: string): void => {
    if (isPremium) {
      navigation.navigate('WhaleFeed', { transferId });
    } else {
      navigation.navigate('Paywall', { reason: 'whales' });
    }
  };

  return (
    <Section
      title={t('title')}
      action={{
        label: t(isPremium ? 'section.showAll' : 'section.unlock'),
        accessibilityLabel: t(isPremium ? 'section.showAllLabel' : 'section.unlockLabel'),
        onPress: openFeed,
      }}
    >
      <WhalePreviewCard query={query} onTransferPress={(transfer) => openFeed(transfer.id)} />
    </Section>
  );
}
