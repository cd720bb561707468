import { FormikProvider, useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DiscardChangesGuard } from '@/components/ui/DiscardChangesGuard';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { countAlertsInState } from '@/domain/alert';
import { alertFormSchema, createAlertFormValues } from '@/domain/alert-form';
import { useIsPremium } from '@/hooks/account/useSession';
import { useSignedInSubmit } from '@/hooks/account/useSignedInSubmit';
import { useAlerts } from '@/hooks/alert/useAlerts';
import { useAlertSubmit } from '@/hooks/alert/useAlertSubmit';
import type { AlertDraft } from '@/navigation/routes';
import type { Alert } from '@/services/api/schema';
import { AlertFields } from './AlertFields';
import { DeleteAlertButton } from './DeleteAlertButton';

/** The server keeps a paused alert paused when it is saved, and activates any other. */
const SUBMIT_ACTIONS = {
  active: 'save',
  paused: 'save',
  triggered: 'saveAndActivate',
  disabled_downgrade: 'saveAndActivate',
} as const;

interface AlertFormProps {
  /** The alert to edit. Without it, the form creates one from `draft`. */
  savedAlert: Alert | undefined;
  draft: AlertDraft;
}

export function AlertForm({ savedAlert, draft }: AlertFormProps): ReactNode {
  const { t } = useTranslation('alerts');
  const formik = useFormik({
    initialValues: createAlertFormValues(savedAlert ?? draft),
    validationSchema: alertFormSchema,
    onSubmit: useAlertSubmit(savedAlert?.id),
  });
  const submitForm = useSignedInSubmit(formik.submitForm, { reason: 'alert' });
  const action = savedAlert ? SUBMIT_ACTIONS[savedAlert.state] : 'create';

  const footer = (
    <>
      {action !== 'save' && <FreeLimitNote />}
      <Button label={t(`form.${action}`)} isLoading={formik.isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <FormikProvider value={formik}>
      <Screen footer={footer}>
        <StackHeader isModal title={t(savedAlert ? 'form.editTitle' : 'form.newTitle')}>
          {savedAlert && <DeleteAlertButton alertId={savedAlert.id} />}
        </StackHeader>
        <ScrollContent gap="xs">
          <AlertFields />
        </ScrollContent>
        <DiscardChangesGuard />
      </Screen>
    </FormikProvider>
  );
}

function FreeLimitNote(): ReactNode {
  const { t } = useTranslation('alerts');
  const isPremium = useIsPremium();
  const { data: list } = useAlerts();
  if (isPremium || !list || countAlertsInState(list.items, 'active') < list.activeLimit) {
    return null;
  }
  return (
    <Text size="xs" color="textMuted" align="center">
      {t('form.freeLimit', { activeLimit: list.activeLimit })}
    </Text>
  );
}
