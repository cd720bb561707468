import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isTab>
      <TabHeader title={t('tabs.Alerts')} />
    </Screen>
  );
}
