import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

interface SettingsButtonProps extends Omit<SettingsRowProps, 'children'> {
  value?: string;
  hasChevron?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

export function SettingsButton({
  value,
  hasChevron = true,
  isLoading = false,
  onPress,
  ...row
}: SettingsButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={value === undefined ? row.label : t('fieldValue', { label: row.label, value })}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
    >
      <SettingsRow {...row}>
        {value !== undefined && <Text color="textMuted">{value}</Text>}
        {isLoading && <Spinner />}
        {hasChevron && !isLoading && <Icon icon={ChevronRight} size={18} color="textMuted" />}
      </SettingsRow>
    </Touchable>
  );
}
