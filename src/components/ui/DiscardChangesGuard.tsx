import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';

/** Inside a Formik form, asks before the user leaves it with unsaved input. A submit may leave. */
export function DiscardChangesGuard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dirty, isSubmitting } = useFormikContext();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(dirty && !isSubmitting, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
