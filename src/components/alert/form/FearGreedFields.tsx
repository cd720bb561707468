import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AlertCondition } from '@/domain/alert';
import { describeCurrentValue } from '@/domain/alert-text';
import { useFearGreed } from '@/hooks/intelligence/useFearGreed';
import { AlreadyTrueNotice } from './AlreadyTrueNotice';
import { PresetField } from './PresetField';

/** The boundaries between the index's labels. */
const PRESETS = ['25', '45', '55', '75'].map((value) => ({ value, label: value }));

export function FearGreedFields({ condition }: { condition: AlertCondition }): ReactNode {
  const { t } = useTranslation('alerts');
  const currentIndex = useFearGreed().data?.current?.value ?? null;
  return (
    <>
      <PresetField
        name="threshold"
        label={t('form.index.label')}
        hint={t('form.index.hint')}
        suffix={describeCurrentValue('fear_greed', currentIndex)}
        inputMode="numeric"
        presets={PRESETS}
      />
      <AlreadyTrueNotice condition={condition} currentValue={currentIndex} />
    </>
  );
}
