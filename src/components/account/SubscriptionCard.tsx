import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePlanDescription } from '@/hooks/premium/usePlanDescription';
import type { User } from '@/services/api/schema';

export function SubscriptionCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const { name, status } = usePlanDescription(user);
  const detail = t(`planDetail.${user.authProvider}`, { status });
  return (
    <Touchable
      aria-label={t('common:fieldValue', { label: name, value: detail })}
      onPress={() => navigation.navigate('Paywall', { reason: 'account' })}
    >
      <Card>
        <Row gap="sm">
          <IconCircle icon={Crown} tone={user.isPremium ? 'accent' : 'neutral'} />
          <View style={styles.texts}>
            <Text font="semibold">{name}</Text>
            <Text size="xs" color="textMuted">
              {detail}
            </Text>
          </View>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
