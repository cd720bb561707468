import { StackActions, useNavigation } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { isUnknownIdError } from '@/services/api/api-error';

interface StoryPlaceholderProps {
  error: Error | null;
  onRetry: () => void;
}

/** Fills the screen while a story is loading, or when it cannot be loaded. */
export function StoryPlaceholder({ error, onRetry }: StoryPlaceholderProps): ReactNode {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const openFeed = (): void => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Feed' }));

  if (isUnknownIdError(error)) {
    return (
      <EmptyState
        icon={Newspaper}
        title={t('story.missing.title')}
        message={t('story.missing.message')}
        action={{ label: t('story.missing.action'), onPress: openFeed }}
      />
    );
  }
  if (error !== null) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <Skeleton>
      <View style={styles.skeleton}>
        <SkeletonBlock width="60%" height={20} />
        <SkeletonBlock height={24} />
        <SkeletonBlock width="50%" height={24} />
        <SkeletonBlock width="90%" />
        <SkeletonBlock width="70%" />
        <SkeletonBlock height={220} />
        <SkeletonBlock height={140} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  skeleton: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.gutter },
}));
