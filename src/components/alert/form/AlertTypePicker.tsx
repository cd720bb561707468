import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ALERT_TYPES, isPremiumAlertType } from '@/domain/alert';
import { usePaywallAction } from '@/hooks/account/usePaywallAction';
import { useIsPremium } from '@/hooks/account/useSession';
import type { AlertType } from '@/services/api/schema';
import { playSelectionHaptic } from '@/utils/haptics';
import { ALERT_TYPE_ICONS } from '../AlertIcon';

const MAX_THREE_COLUMN_FONT_SCALE = 1.3;

interface AlertTypePickerProps {
  type: AlertType;
  onChange: (type: AlertType) => void;
}

/** A locked type opens the Paywall, and is selected after a purchase. */
export function AlertTypePicker({ type: selectedType, onChange }: AlertTypePickerProps): ReactNode {
  const { t } = useTranslation('alerts');
  const isPremium = useIsPremium();
  const openPaywall = usePaywallAction(onChange);

  const selectType = (type: AlertType): void => {
    playSelectionHaptic();
    onChange(type);
  };

  return (
    <View role="radiogroup" aria-label={t('form.typeLabel')} style={styles.grid}>
      {ALERT_TYPES.map((type) => {
        const name = t(`type.${type}`);
        const isSelected = type === selectedType;
        const isLocked = isPremiumAlertType(type) && !isPremium;
        const color = isSelected ? 'accent' : 'text';
        return (
          <Touchable
            key={type}
            role="radio"
            aria-label={isLocked ? t('form.lockedType', { type: name }) : name}
            aria-checked={isSelected}
            onPress={() => (isLocked ? openPaywall('alertType', type) : selectType(type))}
            style={styles.tile(isSelected)}
          >
            <Row justify="space-between">
              <Icon icon={ALERT_TYPE_ICONS[type]} size={18} color={color} />
              {isLocked && <Icon icon={Lock} size={13} color="textMuted" />}
            </Row>
            <Text size="xs" font="semibold" color={color}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: theme.spacing.xs,
    marginBottom: theme.spacing.xxs,
  },
  tile: (isSelected: boolean) => ({
    flexGrow: 1,
    flexBasis: rt.fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '45%' : '30%',
    justifyContent: 'flex-start',
    gap: 6,
    padding: 10,
    borderWidth: 1,
    borderRadius: theme.radii.card,
    borderColor: isSelected ? theme.colors.accent : theme.colors.border,
    backgroundColor: isSelected ? theme.colors.accentTint : 'transparent',
  }),
}));
