import type { ReactNode } from 'react';
import { Card } from './Card';
import { IconMessage, type IconMessageProps } from './IconMessage';
import { Touchable } from './Touchable';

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
