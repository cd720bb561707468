import { type ReactNode, useState } from 'react';
import { HoldingForm } from '@/components/portfolio/HoldingForm';
import { useUserId } from '@/hooks/account/useSession';
import type { ScreenProps } from '@/navigation/routes';

export function HoldingFormScreen({ route }: ScreenProps<'HoldingForm'>): ReactNode {
  const userId = useUserId();
  // The typed values outlast an expired session, but another user starts from an empty form.
  const [ownerId, setOwnerId] = useState(userId);
  if (userId !== null && userId !== ownerId) {
    setOwnerId(userId);
  }
  return <HoldingForm key={ownerId} {...route.params} />;
}
