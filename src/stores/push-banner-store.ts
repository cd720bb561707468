import { create } from 'zustand';
import type { PushMessage } from '@/services/push/push';

/** The push that arrived last while the app was in the foreground. */
export const usePushBannerStore = create<{ push: PushMessage | null }>(() => ({ push: null }));

export function showPushBanner(push: PushMessage): void {
  usePushBannerStore.setState({ push });
}

export function hidePushBanner(): void {
  usePushBannerStore.setState({ push: null });
}
