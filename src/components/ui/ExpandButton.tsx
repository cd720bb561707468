import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import type { Disclosure } from '@/hooks/app/useDisclosure';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ExpandButtonProps {
  label: string;
  disclosure: Disclosure;
}

export function ExpandButton({ label, disclosure }: ExpandButtonProps): ReactNode {
  const { isOpen, open, close } = disclosure;
  return (
    <Touchable aria-label={label} aria-expanded={isOpen} onPress={isOpen ? close : open}>
      <Row justify="space-between">
        <Text font="medium" color="textSecondary">
          {label}
        </Text>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} color="textMuted" />
      </Row>
    </Touchable>
  );
}
