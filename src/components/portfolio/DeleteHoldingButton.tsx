import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteButton } from '@/components/ui/DeleteButton';

export function DeleteHoldingButton({ onDelete }: { onDelete: () => void }): ReactNode {
  const { t } = useTranslation('portfolio');
  return (
    <DeleteButton
      label={t('delete.action')}
      confirmation={{
        title: t('delete.title'),
        message: t('delete.message'),
        confirmLabel: t('delete.confirm'),
      }}
      onDelete={onDelete}
    />
  );
}
