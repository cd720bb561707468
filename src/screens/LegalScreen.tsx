import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { StoredDataTable } from '@/components/account/StoredDataTable';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/navigation/routes';

const DOCUMENTS = ['privacy', 'terms'] as const;

export function LegalScreen({ navigation, route }: ScreenProps<'Legal'>): ReactNode {
  const { t } = useTranslation('legal');
  const { document } = route.params;
  return (
    <Screen>
      <StackHeader isModal title={t('title')} />
      <View style={styles.selector}>
        <SegmentedControl
          label={t('document')}
          options={DOCUMENTS.map((value) => ({ value, label: t(`${value}.name`) }))}
          value={document}
          onChange={(value) => navigation.setParams({ document: value })}
        />
      </View>
      <ScrollContent key={document} gap="lg">
        <View style={styles.section}>
          <Text role="heading" size="xl" font="bold">
            {t(`${document}.title`)}
          </Text>
          <Text size="md" color="textSecondary">
            {t(`${document}.summary`)}
          </Text>
          {document === 'privacy' && <StoredDataTable />}
        </View>
        {t(`${document}.sections`, { returnObjects: true }).map(({ title, text }) => (
          <View key={title} style={styles.section}>
            <Text role="heading" size="md" font="semibold">
              {title}
            </Text>
            <Text color="textSecondary">{text}</Text>
          </View>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  selector: { paddingHorizontal: theme.spacing.gutter, paddingBottom: theme.spacing.xs },
  section: { gap: theme.spacing.xs },
}));
