import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Disclosure } from '@/hooks/app/useDisclosure';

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
