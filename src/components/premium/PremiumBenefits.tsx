import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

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
        <Row key={name} accessible gap="sm">
          <IconCircle icon={icon} />
          <View style={styles.texts}>
            <Text font="semibold">{t(`benefits.${name}.title`)}</Text>
            <Text size="xs" color="textMuted">
              {t(`benefits.${name}.detail`)}
            </Text>
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { gap: theme.spacing.sm },
  texts: { flex: 1 },
}));
