import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { PushPermission } from '@/services/push/push';

const QUERY_KEY = ['push-permission'];

interface PushPermissionControl {
  /** Undefined until the system has answered. */
  permission: PushPermission | undefined;
  /** Shows the system's prompt, unless the user has already answered it. It never rejects. */
  requestPermission: () => Promise<PushPermission>;
}

/** The permission is read again on each return to the foreground, as from the system's settings. */
export function usePushPermission(): PushPermissionControl {
  const { push, crashReporter } = useRuntime();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => push.getPermission(),
    staleTime: 0,
    gcTime: 0,
  });

  const requestPermission = async (): Promise<PushPermission> => {
    try {
      const answer = await push.requestPermission();
      await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
      return answer;
    } catch (error) {
      crashReporter.recordError(error);
      return permission ?? 'undetermined';
    }
  };

  return { permission, requestPermission };
}
