import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Badge } from '@/components/ui/Badge';
import { SectionHeader } from '@/components/ui/SectionHeader';

interface FilterSectionProps {
  title: string;
  isLocked?: boolean;
  children: ReactNode;
}

export function FilterSection({
  title,
  isLocked = false,
  children,
}: FilterSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <SectionHeader title={title}>
        {isLocked && <Badge tone="accent" icon={Lock} label={t('premium')} />}
      </SectionHeader>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { paddingBottom: theme.spacing.xxs },
}));
