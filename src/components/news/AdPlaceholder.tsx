import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { AdSlotProps } from '@/services/app-services';

export function AdPlaceholder({ onRemoveAds }: AdSlotProps): ReactNode {
  const { t } = useTranslation('news');
  return (
    <Card style={styles.card}>
      <IconCircle icon={Megaphone} tone="neutral" size={40} />
      <Text size="xs" font="medium" color="textMuted" style={styles.label}>
        {t('ad.label')}
      </Text>
      <TextButton size="xs" label={t('ad.remove')} onPress={onRemoveAds} />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: theme.spacing.sm,
    backgroundColor: theme.colors.surface,
  },
  label: { flex: 1, textTransform: 'uppercase', letterSpacing: 0.6 },
}));
