import { useQueryClient } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DataSettings } from '@/components/account/DataSettings';
import { DisplaySettings } from '@/components/account/DisplaySettings';
import { NotificationSettings } from '@/components/account/NotificationSettings';
import { SignInCard } from '@/components/account/SignInCard';
import { SubscriptionCard } from '@/components/account/SubscriptionCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { useUser } from '@/hooks/account/useSession';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { ACCOUNT_SYNC_KEY } from '@/services/query/query-client';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const user = useUser();
  const isOffline = useIsOffline();
  const queryClient = useQueryClient();
  return (
    <Screen>
      <StackHeader title={t('common:account')} />
      {user && isOffline && <Notice isFullWidth icon={WifiOff} message={t('offline')} />}
      <ScrollContent
        onRefresh={() => queryClient.invalidateQueries({ queryKey: ACCOUNT_SYNC_KEY })}
      >
        <View>
          {user ? <SubscriptionCard user={user} /> : <SignInCard />}
          <DisplaySettings />
          {user && <NotificationSettings user={user} />}
          <DataSettings />
        </View>
      </ScrollContent>
    </Screen>
  );
}
