import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '@/components/ui/Card';
import { InfoButton } from '@/components/ui/InfoButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useIsPremium } from '@/hooks/account/useSession';
import type { Story } from '@/services/api/schema';
import { ImpactEstimates } from './ImpactEstimates';
import { LockedImpact } from './LockedImpact';

const INFO_PARAGRAPHS = ['method', 'terms', 'limits'] as const;

export function ImpactSection({ story }: { story: Story }): ReactNode {
  const { t } = useTranslation('news');
  const isPremium = useIsPremium();
  // A story without coins has no estimate that a purchase would unlock.
  if (!isPremium && story.coins.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={t('impact.title')}>
        <InfoButton title={t('impact.info.title')}>
          {INFO_PARAGRAPHS.map((paragraph) => (
            <Text key={paragraph} color="textSecondary">
              {t(`impact.info.${paragraph}`)}
            </Text>
          ))}
        </InfoButton>
      </SectionHeader>
      <Card style={styles.card}>
        {isPremium ? <ImpactEstimates story={story} /> : <LockedImpact />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { backgroundColor: theme.colors.accentTint },
}));
