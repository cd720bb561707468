import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDisclosure } from '@/hooks/app/useDisclosure';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Sheet, SheetTitle } from './Sheet';

/** An info icon that opens a sheet in which `children` explain `title`. */
export function InfoButton({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <View style={styles.button}>
      <IconButton
        icon={Info}
        size={16}
        color="accent"
        label={t('about', { subject: title })}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close}>
        <SheetTitle title={title} />
        {children}
        <Button variant="secondary" label={t('gotIt')} onPress={sheet.close} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The touch target extends into the surrounding padding, so that the icon aligns with the content.
  button: { margin: -theme.spacing.sm },
}));
