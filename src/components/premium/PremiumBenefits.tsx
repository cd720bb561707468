import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconMessage } from '@/components/ui/IconMessage';

const BENEFITS = [
  { name: 'alerts', icon: Bell },
  { name: 'impact', icon: Sparkles },
  { name: 'intelligence', icon: WavesHorizontal },
  { name: 'filters', icon: SlidersHorizontal },
] as const;

export function PremiumBenefits(): ReactNode {
  const { t } = useTranslation('premium');
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} accessible>
          <IconMessage
            icon={icon}
            title={t(`benefits.${name}.title`)}
            message={t(`benefits.${name}.detail`)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { gap: theme.spacing.sm },
}));
