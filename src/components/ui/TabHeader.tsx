import { useNavigation } from '@react-navigation/native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  /** Raised `IconButton`s, shown before the one that opens Account. */
  children?: ReactNode;
}

export function TabHeader({ title, leading, children }: TabHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xxs" style={styles.header}>
      <Row style={styles.title}>
        {leading}
        <Text role="heading" size="xl" font="bold" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </Row>
      {children}
      <IconButton
        isRaised
        icon={CircleUserRound}
        label={t('account')}
        onPress={() => navigation.navigate('Account')}
      />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { minHeight: theme.sizes.header, paddingLeft: theme.spacing.gutter, paddingRight: 14 },
  title: { flex: 1 },
}));
