import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchInputProps extends InputProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput(props: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  const clearButton = props.value !== '' && (
    <View style={styles.clearButton}>
      <IconButton
        icon={X}
        size={18}
        label={t('clearSearch')}
        onPress={() => props.onChangeText('')}
      />
    </View>
  );
  return (
    <Input
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} size={18} color="textMuted" />}
      trailing={clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  clearButton: { marginRight: -theme.spacing.sm },
}));
