import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useUserQueryKey } from '@/hooks/account/useSession';
import { useRuntime } from '@/hooks/app/useRuntime';
import { ignoreErrorCodes } from '@/services/api/api-error';
import type { Alert, AlertInput, AlertList, AlertStateInput } from '@/services/api/schema';

export interface AlertStateChange extends AlertStateInput {
  id: string;
}

/** Creates an alert or, given `alertId`, replaces that alert. */
export function useSaveAlert(alertId?: string): (input: AlertInput) => Promise<Alert> {
  const { api } = useRuntime();
  return useAlertMutation(
    (body: AlertInput) =>
      alertId === undefined
        ? api.request('POST /alerts', { body })
        : api.request('PUT /alerts/{id}', { path: { id: alertId }, body }),
    upsertAlert,
  ).mutateAsync;
}

export function useChangeAlertState(): UseMutationResult<Alert, Error, AlertStateChange> {
  const { api } = useRuntime();
  return useAlertMutation(
    ({ id, state }: AlertStateChange) =>
      api.request('PATCH /alerts/{id}', { path: { id }, body: { state } }),
    upsertAlert,
  );
}

/** Deleting an alert that no longer exists succeeds. */
export function useDeleteAlert(alertId: string): () => Promise<void> {
  const { api } = useRuntime();
  const deleteAlert = (): Promise<void> =>
    ignoreErrorCodes(api.request('DELETE /alerts/{id}', { path: { id: alertId } }), 'not_found');
  return useAlertMutation<void, void>(deleteAlert, (alerts) =>
    alerts.filter((alert) => alert.id !== alertId),
  ).mutateAsync;
}

function useAlertMutation<Variables, Result>(
  sendRequest: (variables: Variables) => Promise<Result>,
  applyResult: (alerts: Alert[], result: Result) => Alert[],
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const queryKey = useUserQueryKey('alerts');
  return useMutation({
    mutationFn: sendRequest,
    // Writes run in order, because pausing one alert can be what lets the next one start.
    scope: { id: 'alerts' },
    onSuccess: (result) =>
      queryClient.setQueryData<AlertList>(
        queryKey,
        (list) => list && { ...list, items: applyResult(list.items, result) },
      ),
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}

function upsertAlert(alerts: Alert[], savedAlert: Alert): Alert[] {
  const isListed = alerts.some((alert) => alert.id === savedAlert.id);
  return isListed
    ? alerts.map((alert) => (alert.id === savedAlert.id ? savedAlert : alert))
    : [savedAlert, ...alerts];
}
