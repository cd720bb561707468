import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, hasErrorCode } from '@/services/api/api-error';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  /** For a section of a screen, or the foot of a list. */
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact = false }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const isNetworkError = hasErrorCode(error, 'network');
  const icon = isNetworkError ? WifiOff : TriangleAlert;
  const title = t(isNetworkError ? 'errorState.offlineTitle' : 'errorState.title');
  const action = { label: t('retry'), onPress: onRetry };
  if (isCompact) {
    return <Notice icon={icon} message={title} action={action} />;
  }
  return (
    <EmptyState
      tone="warning"
      icon={icon}
      title={title}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
