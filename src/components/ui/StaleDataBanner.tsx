import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { useServerNow } from '@/hooks/app/useServerClock';
import { formatRecentTime } from '@/utils/format-date';
import { Notice } from './Notice';

interface StaleDataBannerProps {
  query: { dataUpdatedAt: number; isRefetchError: boolean; refetch: () => unknown };
}

/** Says when a screen's cached data was last updated, while it cannot be refreshed. */
export function StaleDataBanner({ query }: StaleDataBannerProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const now = useServerNow();
  const hasData = query.dataUpdatedAt > 0;
  if (!hasData || !(isOffline || query.isRefetchError)) {
    return null;
  }
  const time = formatRecentTime(query.dataUpdatedAt, now);
  return (
    <Notice
      isFullWidth
      icon={isOffline ? WifiOff : TriangleAlert}
      message={t(isOffline ? 'staleData.offline' : 'staleData.failed', { time })}
      action={{ label: t('retry'), onPress: () => query.refetch() }}
    />
  );
}
