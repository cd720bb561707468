import Big, { type BigSource } from 'big.js';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { getDirection } from '@/domain/price';
import { directionColors, type TextSize, textSizes } from '@/styles/tokens';
import { formatPercent, MISSING_VALUE } from '@/utils/format-number';
import { Icon } from './Icon';
import { Text } from './Text';

interface PercentChangeProps {
  percent: BigSource | null;
  size?: TextSize;
}

export function PercentChange({ percent, size = 'xs' }: PercentChangeProps): ReactNode {
  const { t } = useTranslation();
  if (percent === null) {
    return (
      <Text size={size} color="textMuted">
        {MISSING_VALUE}
      </Text>
    );
  }
  const roundedPercent = Big(percent).round(2);
  const direction = getDirection(roundedPercent);
  const color = directionColors[direction];
  const text = formatPercent(roundedPercent.abs());
  return (
    <View
      accessible
      role="img"
      aria-label={t(`change.${direction}`, { percent: text })}
      style={styles.change}
    >
      {direction !== 'flat' && (
        <Icon
          icon={direction === 'up' ? ArrowUp : ArrowDown}
          size={textSizes[size].fontSize}
          color={color}
        />
      )}
      <Text size={size} font="medium" color={color} numberOfLines={1} style={styles.digits}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  digits: { fontVariant: ['tabular-nums'] },
});
