import { useNavigation } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DiscardChangesGuard } from '@/components/ui/DiscardChangesGuard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { holdingFormSchema, type HoldingFormValues, toHoldingFields } from '@/domain/holding-form';
import type { HoldingWrite } from '@/domain/holding-writes';
import { useSignedInSubmit } from '@/hooks/account/useSignedInSubmit';
import { useHoldingDraft } from '@/hooks/portfolio/useHoldingDraft';
import { useIsPortfolioFull, useSaveHoldingWrite } from '@/hooks/portfolio/useSaveHoldingWrite';
import type { HoldingFormParams } from '@/navigation/routes';
import { playSuccessHaptic } from '@/utils/haptics';
import { DeleteHoldingButton } from './DeleteHoldingButton';
import { HoldingFormFields } from './HoldingFormFields';

export function HoldingForm(params: HoldingFormParams): ReactNode {
  const { t } = useTranslation(['portfolio', 'errors']);
  const navigation = useNavigation();
  const { holdingId, isNew, initialValues } = useHoldingDraft(params);
  const isPortfolioFull = useIsPortfolioFull();
  const saveWrite = useSaveHoldingWrite();

  const saveAndClose = async (
    kind: HoldingWrite['kind'],
    values: HoldingFormValues,
  ): Promise<void> => {
    const isSaved = await saveWrite({ kind, holding: toHoldingFields(holdingId, values) });
    if (isSaved) {
      playSuccessHaptic();
      navigation.goBack();
    }
  };

  const form = useFormik({
    initialValues,
    validationSchema: holdingFormSchema,
    onSubmit: (values) => saveAndClose(isNew ? 'create' : 'update', values),
  });

  const submitForm = useSignedInSubmit(form.submitForm, { reason: 'holding' });

  const deleteHolding = async (): Promise<void> => {
    // `DiscardChangesGuard` lets only a submitting form close without a question.
    form.setSubmitting(true);
    await saveAndClose('delete', initialValues);
    form.setSubmitting(false);
  };

  return (
    <FormikProvider value={form}>
      <Screen
        footer={
          <Button label={t('form.save')} isLoading={form.isSubmitting} onPress={submitForm} />
        }
      >
        <StackHeader isModal title={t(isNew ? 'addHolding' : 'form.editTitle')}>
          {!isNew && <DeleteHoldingButton onDelete={deleteHolding} />}
        </StackHeader>
        <ScrollContent>
          {isNew && isPortfolioFull && <Notice message={t('errors:holding_limit_reached')} />}
          <HoldingFormFields />
        </ScrollContent>
        <DiscardChangesGuard />
      </Screen>
    </FormikProvider>
  );
}
