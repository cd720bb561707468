import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/ui/Icon';
import { InputFrame } from '@/components/ui/InputFrame';
import { Sheet, SheetTitle } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { useDisclosure } from '@/hooks/app/useDisclosure';
import type { FilterControlProps } from './filter-control-props';
import { SourceOptions } from './SourceOptions';

interface SourcesControlProps extends FilterControlProps {
  /** Runs instead of opening the list of sources. */
  onLockedPress?: () => void;
}

export function SourcesControl({ onLockedPress, ...props }: SourcesControlProps): ReactNode {
  const { t } = useTranslation(['news', 'common']);
  const sheet = useDisclosure();
  const title = t('filter.sources');
  const selectionText = props.filter.sources.join(', ') || t('filter.allSources');
  return (
    <>
      <Touchable
        aria-label={t('common:fieldValue', { label: title, value: selectionText })}
        onPress={onLockedPress ?? sheet.open}
      >
        <InputFrame>
          <Text numberOfLines={1} style={styles.selection}>
            {selectionText}
          </Text>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </InputFrame>
      </Touchable>
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close}>
        <SheetTitle title={title}>
          <TextButton label={t('filter.done')} onPress={sheet.close} />
        </SheetTitle>
        <SourceOptions {...props} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  selection: { flex: 1 },
});
