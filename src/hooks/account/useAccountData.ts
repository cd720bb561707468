import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/hooks/app/useRuntime';
import { ApiError, getErrorMessage } from '@/services/api/api-error';
import type { DataSummary } from '@/services/api/schema';
import { isSessionUser } from '@/stores/session-store';
import { showSnackbar } from '@/stores/snackbar-store';
import { useUserQueryKey } from './useSession';

type AccountMutation = UseMutationResult<void, Error, void>;

/** Counts what a deletion removes. The counts are never shown from an earlier visit. */
export function useDataSummary(): UseQueryResult<DataSummary> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: useUserQueryKey('data-summary'),
    queryFn: () => api.request('GET /me/data-summary'),
    staleTime: 0,
    gcTime: 0,
  });
}

export function useExportData(): AccountMutation {
  const { t } = useTranslation('account');
  const { api, exportFile } = useRuntime();
  return useMutation({
    mutationFn: async () => {
      const dataExport = await api.request('GET /me/export');
      // A file written after the session ended would never be deleted.
      if (isSessionUser(dataExport.user.id)) {
        await exportFile.shareContent(JSON.stringify(dataExport, null, 2));
      }
    },
    onError: (error) =>
      showSnackbar({
        message: error instanceof ApiError ? getErrorMessage(error) : t('data.exportFailed'),
      }),
  });
}

export function useDeleteAccount(): AccountMutation {
  const { sessionManager } = useRuntime();
  return useMutation({ mutationFn: () => sessionManager.deleteAccount() });
}
