import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { PushBanner } from '@/components/notification/PushBanner';

/** Each stack screen hosts its own overlays, because a native modal covers the app's root. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <Portal.Host>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <PushBanner />
    </Portal.Host>
  );
}
