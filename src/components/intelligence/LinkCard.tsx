import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { IconMessage, type IconMessageProps } from './IconMessage';

interface LinkCardProps extends IconMessageProps {
  onPress: () => void;
}

export function LinkCard({ onPress, ...messageProps }: LinkCardProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()}>
      <Card>
        <IconMessage {...messageProps} />
      </Card>
    </Touchable>
  );
}
