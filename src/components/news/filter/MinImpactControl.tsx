import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ImpactMagnitude } from '@/services/api/schema';
import type { FilterControlProps } from './filter-control-props';

export function MinImpactControl({ filter, onChange }: FilterControlProps): ReactNode {
  const { t } = useTranslation('news');
  return (
    <SegmentedControl<ImpactMagnitude | null>
      label={t('filter.minImpact')}
      options={[
        { value: null, label: t('filter.anyImpact') },
        { value: 'medium', label: t('magnitude.medium') },
        { value: 'high', label: t('magnitude.high') },
      ]}
      value={filter.minImpact}
      onChange={(minImpact) => onChange({ minImpact })}
    />
  );
}
