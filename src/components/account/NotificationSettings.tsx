import Bell from 'lucide-react-native/icons/bell';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { NotificationsOffNotice } from '@/components/notification/NotificationsOffNotice';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Switch } from '@/components/ui/Switch';
import { usePushPermission } from '@/hooks/notification/usePushPermission';
import type { User } from '@/services/api/schema';
import { queuePreferenceChanges, usePreferencesStore } from '@/stores/preferences-store';
import { SettingsRow } from './SettingsRow';

const TOGGLES = [
  { name: 'notifyStories', icon: Zap },
  { name: 'notifyAlerts', icon: Bell },
] as const;

type ToggleName = (typeof TOGGLES)[number]['name'];

export function NotificationSettings({ user }: { user: User }): ReactNode {
  const { t } = useTranslation('account');
  const { requestPermission } = usePushPermission();
  const unsentChanges = usePreferencesStore((state) => state.unsentChanges);
  const preferences = { ...user, ...unsentChanges };

  const changeToggle = (name: ToggleName, isOn: boolean): void => {
    queuePreferenceChanges({ [name]: isOn });
    if (isOn) {
      void requestPermission();
    }
  };

  return (
    <>
      <SectionHeader title={t('notifications.title')} />
      <View style={styles.content}>
        <ListCard>
          {TOGGLES.map(({ name, icon }) => (
            <SettingsRow
              key={name}
              icon={icon}
              label={t(`notifications.${name}.label`)}
              detail={t(`notifications.${name}.detail`)}
            >
              <Switch
                label={t(`notifications.${name}.switch`)}
                isOn={preferences[name]}
                onChange={(isOn) => changeToggle(name, isOn)}
              />
            </SettingsRow>
          ))}
        </ListCard>
        {(preferences.notifyStories || preferences.notifyAlerts) && <NotificationsOffNotice />}
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { gap: theme.spacing.xs },
}));
