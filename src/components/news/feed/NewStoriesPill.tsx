import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { StoryCount } from '@/services/api/schema';

interface NewStoriesPillProps extends StoryCount {
  onPress: () => void;
}

export function NewStoriesPill({ count, isCapped, onPress }: NewStoriesPillProps): ReactNode {
  const { t } = useTranslation('news');
  const label = t(isCapped ? 'newStoriesCapped' : 'newStories', { count });
  return (
    <Touchable aria-label={label} aria-live="polite" onPress={onPress} style={styles.target}>
      <Row gap="xxs" style={styles.pill}>
        <Icon icon={ArrowUp} size={16} color="onAccent" />
        <Text font="bold" color="onAccent">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  target: { position: 'absolute', top: theme.spacing.xs, alignSelf: 'center' },
  pill: {
    paddingLeft: theme.spacing.sm,
    paddingRight: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.accent,
    boxShadow: `0 4px 12px ${theme.colors.backdrop}`,
  },
}));
