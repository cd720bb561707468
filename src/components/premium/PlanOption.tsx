import Big from 'big.js';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Product } from '@/services/billing/billing';
import { formatMoney } from '@/utils/format-money';

export const PLAN_OPTION_HEIGHT = 60;

interface PlanOptionProps {
  product: Product;
  savingPercent: number | null;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({
  product: { period, price, currency },
  savingPercent,
  isSelected,
  onPress,
}: PlanOptionProps): ReactNode {
  const { t } = useTranslation('premium');
  const name = t(`period.${period}`);
  const formattedPrice = formatMoney(price, currency);
  const saving = savingPercent === null ? null : t('saving', { percent: savingPercent });
  return (
    <Touchable
      role="radio"
      aria-label={[name, formattedPrice, saving].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.option(isSelected)}
    >
      <Row gap="sm">
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'accent' : 'textMuted'}
        />
        <Row wraps style={styles.name}>
          <Text size="md" font="semibold">
            {name}
          </Text>
          {saving !== null && <Badge tone="positive" label={saving} />}
        </Row>
        <View>
          <Text size="md" font="bold" align="right">
            {formattedPrice}
          </Text>
          {period === 'yearly' && (
            <Text size="xs" color="textMuted" align="right">
              {t('pricePerMonth', { price: formatMoney(Big(price).div(12), currency) })}
            </Text>
          )}
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  option: (isSelected: boolean) => ({
    minHeight: PLAN_OPTION_HEIGHT,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderWidth: 1,
    borderRadius: theme.radii.card,
    borderColor: isSelected ? theme.colors.accent : theme.colors.border,
    backgroundColor: isSelected ? theme.colors.accentTint : 'transparent',
  }),
  name: { flex: 1 },
}));
