import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { useWhalePreview } from '@/hooks/whale/useWhalePreview';
import { WhalePremiumPrompt } from './WhalePremiumPrompt';
import { WhalePreviewCard } from './WhalePreviewCard';

export function LockedWhaleFeed(): ReactNode {
  const navigation = useNavigation();
  const preview = useWhalePreview();
  return (
    <>
      <StaleDataBanner query={preview} />
      <ScrollContent onRefresh={preview.refetch}>
        <WhalePremiumPrompt />
        <WhalePreviewCard
          query={preview}
          onTransferPress={() => navigation.navigate('Paywall', { reason: 'whales' })}
        />
      </ScrollContent>
    </>
  );
}
