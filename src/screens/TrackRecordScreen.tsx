import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TrackRecordReport } from '@/components/intelligence/TrackRecordReport';
import { TrackRecordSkeleton } from '@/components/intelligence/TrackRecordSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { useIsPremium } from '@/hooks/account/useSession';
import { useTrackRecord } from '@/hooks/intelligence/useTrackRecord';
import type { ScreenProps } from '@/navigation/routes';

export function TrackRecordScreen({ navigation }: ScreenProps<'TrackRecord'>): ReactNode {
  const { t } = useTranslation('intelligence');
  const isPremium = useIsPremium();
  const query = useTrackRecord();
  return (
    <Screen>
      <StackHeader title={t('trackRecord.title')} />
      <StaleDataBanner query={query} />
      {isPremium ? (
        <QueryContent query={query} skeleton={<TrackRecordSkeleton />}>
          {(trackRecord) => (
            <ScrollContent onRefresh={query.refetch}>
              <TrackRecordReport trackRecord={trackRecord} />
            </ScrollContent>
          )}
        </QueryContent>
      ) : (
        <EmptyState
          icon={Lock}
          title={t('trackRecord.locked.title')}
          message={t('trackRecord.locked.message')}
          action={{
            label: t('trackRecord.locked.action'),
            onPress: () => navigation.navigate('Paywall', { reason: 'impact' }),
          }}
        />
      )}
    </Screen>
  );
}
