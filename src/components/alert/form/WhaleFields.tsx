import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAlertValue } from '@/domain/alert-text';
import { useEquivalentHint } from '@/hooks/alert/useEquivalentHint';
import { PresetField } from './PresetField';

const PRESET_VALUES_USD = [1_000_000, 10_000_000, 50_000_000, 100_000_000];

export function WhaleFields({ threshold }: { threshold: string | null }): ReactNode {
  const { t } = useTranslation('alerts');
  const hint = useEquivalentHint(threshold, 'compact');
  return (
    <PresetField
      name="threshold"
      label={t('form.whale.label')}
      suffix={threshold === null ? t('form.usd') : formatAlertValue('whale', threshold)}
      hint={hint}
      presets={PRESET_VALUES_USD.map((value) => ({
        value,
        label: formatAlertValue('whale', value),
      }))}
    />
  );
}
