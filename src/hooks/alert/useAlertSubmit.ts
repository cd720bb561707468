import { useNavigation } from '@react-navigation/native';
import type { FormikConfig } from 'formik';
import { useTranslation } from 'react-i18next';
import { type AlertFormValues, toAlertInput } from '@/domain/alert-form';
import { useIsPremium } from '@/hooks/account/useSession';
import { usePushPermission } from '@/hooks/notification/usePushPermission';
import { ApiError, getErrorMessage, hasErrorCode } from '@/services/api/api-error';
import { showSnackbar } from '@/stores/snackbar-store';
import { playSuccessHaptic } from '@/utils/haptics';
import { getAlertErrorMessage, getPaywallReason } from './alert-errors';
import { useSaveAlert } from './useAlertMutations';

const FIELDS_WITH_MESSAGE = ['coinId', 'threshold', 'windowHours'];

/** Returns the form's submit handler. After any failure the form stays open with its values. */
export function useAlertSubmit(alertId?: string): FormikConfig<AlertFormValues>['onSubmit'] {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const saveAlert = useSaveAlert(alertId);
  const { permission, requestPermission } = usePushPermission();

  const handleSuccess = (): void => {
    playSuccessHaptic();
    showSnackbar({ message: t(alertId === undefined ? 'form.created' : 'form.saved') });
    if (permission === 'undetermined') {
      void requestPermission();
    }
    // The user may have closed the form while the request was pending.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (values, { setFieldError }) => {
    const handleFailure = (error: unknown): void => {
      const paywallReason = getPaywallReason(error, isPremium);
      const field = error instanceof ApiError ? error.details.field : undefined;
      if (paywallReason !== null) {
        navigation.navigate('Paywall', { reason: paywallReason });
      } else if (hasErrorCode(error, 'unknown_coin')) {
        setFieldError('coinId', getErrorMessage(error));
      } else if (field !== undefined && FIELDS_WITH_MESSAGE.includes(field)) {
        setFieldError(field, t('validation.rejectedValue'));
      } else {
        showSnackbar({ message: getAlertErrorMessage(error) });
      }
    };
    return saveAlert(toAlertInput(values)).then(handleSuccess, handleFailure);
  };
}
