import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { AlertEvent } from '@/services/api/schema';
import { AlertEventSummary } from './AlertEventSummary';

export const AlertEventRow = memo(function AlertEventRow({
  event,
}: {
  event: AlertEvent;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('AlertEvent', { eventId: event.id })}
      style={styles.row}
    >
      <AlertEventSummary event={event}>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </AlertEventSummary>
    </Touchable>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: { paddingHorizontal: theme.spacing.gutter, paddingVertical: theme.spacing.sm },
}));
