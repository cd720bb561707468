import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ListCard } from '@/components/ui/ListCard';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';

/** Its rows must match the table in docs/privacy.md. */
export function StoredDataTable(): ReactNode {
  const { t } = useTranslation('legal');
  return (
    <View>
      <SectionHeader title={t('privacy.storedData.title')} />
      <ListCard>
        {t('privacy.storedData.rows', { returnObjects: true }).map(({ name, data, retention }) => (
          <View key={name} accessible style={styles.row}>
            <Text font="semibold">{name}</Text>
            <Text color="textSecondary">{data}</Text>
            <Text size="xs" color="textMuted">
              {retention}
            </Text>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { gap: 2, paddingVertical: theme.spacing.sm },
}));
