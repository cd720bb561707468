import Banknote from 'lucide-react-native/icons/banknote';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useDisclosure } from '@/hooks/app/useDisclosure';
import { changeDisplayPreferences, usePreferencesStore } from '@/stores/preferences-store';
import { DisplayCurrencySheet } from './DisplayCurrencySheet';
import { SettingsButton } from './SettingsButton';
import { SettingsRow } from './SettingsRow';

const THEMES = ['dark', 'light'] as const;

export function DisplaySettings(): ReactNode {
  const { t } = useTranslation('account');
  const { theme, displayCurrency } = usePreferencesStore();
  const currencySheet = useDisclosure();
  return (
    <>
      <SectionHeader title={t('display')} />
      <ListCard>
        <SettingsRow icon={theme === 'dark' ? Moon : Sun} label={t('theme.label')}>
          <View style={styles.themeControl}>
            <SegmentedControl
              label={t('theme.label')}
              options={THEMES.map((value) => ({ value, label: t(`theme.${value}`) }))}
              value={theme}
              onChange={(value) => changeDisplayPreferences({ theme: value })}
            />
          </View>
        </SettingsRow>
        <SettingsButton
          icon={Banknote}
          label={t('displayCurrency')}
          value={displayCurrency}
          onPress={currencySheet.open}
        />
      </ListCard>
      <DisplayCurrencySheet isOpen={currencySheet.isOpen} onClose={currencySheet.close} />
    </>
  );
}

const styles = StyleSheet.create({
  themeControl: { minWidth: 140 },
});
