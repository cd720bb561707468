import type { BigSource } from 'big.js';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { type AlertCondition, isConditionMet } from '@/domain/alert';

interface AlreadyTrueNoticeProps {
  condition: AlertCondition;
  currentValue: BigSource | null;
}

export function AlreadyTrueNotice({ condition, currentValue }: AlreadyTrueNoticeProps): ReactNode {
  const { t } = useTranslation('alerts');
  if (currentValue === null || !isConditionMet(condition, currentValue)) {
    return null;
  }
  return <Notice icon={TriangleAlert} message={t('form.alreadyTrue')} />;
}
