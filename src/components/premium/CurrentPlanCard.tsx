import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { usePlanDescription } from '@/hooks/premium/usePlanDescription';
import type { User } from '@/services/api/schema';

export function CurrentPlanCard({ user }: { user: User }): ReactNode {
  const { name, status } = usePlanDescription(user);
  return (
    <Card accessible style={styles.card}>
      <Row gap="sm">
        <Icon icon={Crown} color="accent" />
        <View style={styles.texts}>
          <Text size="md" font="semibold">
            {name}
          </Text>
          <Text color="textSecondary">{status}</Text>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { borderColor: theme.colors.accent, backgroundColor: theme.colors.accentTint },
  texts: { flex: 1 },
}));
