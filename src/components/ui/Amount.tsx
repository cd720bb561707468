import type { BigSource } from 'big.js';
import type { ReactNode } from 'react';
import { getDirection } from '@/domain/price';
import { directionColors } from '@/styles/tokens';
import { formatMoneyParts, type MoneyFormat } from '@/utils/format-money';
import { MISSING_VALUE } from '@/utils/format-number';
import { Text, type TextAppearance } from './Text';

const MASK = '••••••';

export interface AmountProps extends TextAppearance {
  value: BigSource | null;
  currency: string;
  precision?: MoneyFormat['precision'];
  /** Shows a gain or a loss, with its sign and colour. */
  isChange?: boolean;
  /** Hides the digits, from screen readers too. */
  isMasked?: boolean;
}

/** Money in the monospaced font. Unless it is coloured, its currency sign has the accent colour. */
export function Amount({
  value,
  currency,
  precision,
  isChange = false,
  isMasked = false,
  size,
  font = 'mono',
  color,
}: AmountProps): ReactNode {
  if (value === null || isMasked) {
    return (
      <Text size={size} font={font} color="textMuted">
        {isMasked ? MASK : MISSING_VALUE}
      </Text>
    );
  }
  const { sign, symbol, magnitude } = formatMoneyParts(value, currency, {
    precision,
    showsPlus: isChange,
  });
  const direction = sign === '' ? 'flat' : getDirection(value);
  const textColor = isChange ? directionColors[direction] : color;
  return (
    <Text size={size} font={font} color={textColor} numberOfLines={1} adjustsFontSizeToFit>
      {sign}
      <Text size={size} font={font} color={textColor ?? 'accent'} adjustsFontSizeToFit>
        {symbol}
      </Text>
      {magnitude}
    </Text>
  );
}
