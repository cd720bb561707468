import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface StackHeaderProps {
  title?: string;
  /** Shown before the title, such as a coin's logo. */
  leading?: ReactNode;
  isModal?: boolean;
  /** The action at the trailing edge. */
  children?: ReactNode;
}

export function StackHeader({
  title,
  leading,
  isModal = false,
  children,
}: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton
        icon={isModal ? X : ChevronLeft}
        size={24}
        color="text"
        label={t(isModal ? 'close' : 'back')}
        onPress={navigation.goBack}
      />
      <Row justify="center" style={styles.title}>
        {leading}
        {title !== undefined && (
          <Text role="heading" size="md" font="semibold" numberOfLines={1}>
            {title}
          </Text>
        )}
      </Row>
      <Row justify="flex-end" style={styles.action}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { minHeight: theme.sizes.header, paddingHorizontal: 6 },
  title: { flex: 1 },
  action: { minWidth: theme.sizes.touchTarget },
}));
