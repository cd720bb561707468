import ExternalLink from 'lucide-react-native/icons/external-link';
import ShareIcon from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openArticle, shareStory } from '@/components/news/story/story-actions';
import { StoryContent } from '@/components/news/story/StoryContent';
import { StoryPlaceholder } from '@/components/news/story/StoryPlaceholder';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { StaleDataBanner } from '@/components/ui/StaleDataBanner';
import { useListedStory, useStoryDetail } from '@/hooks/news/useStory';
import type { ScreenProps } from '@/navigation/routes';

export function StoryScreen({ route }: ScreenProps<'Story'>): ReactNode {
  const { t } = useTranslation(['news', 'common']);
  const { storyId } = route.params;
  const detail = useStoryDetail(storyId);
  const listedStory = useListedStory(storyId);
  const story = detail.data ?? listedStory;
  const retryDetail = (): void => void detail.refetch();

  const footer = story && (
    <Button
      icon={ExternalLink}
      label={t('story.readAt', { source: story.sourceName })}
      onPress={() => openArticle(story.url)}
    />
  );
  return (
    <Screen footer={footer}>
      <StackHeader>
        {story && (
          <IconButton
            icon={ShareIcon}
            color="text"
            label={t('story.share')}
            onPress={() => shareStory(story)}
          />
        )}
      </StackHeader>
      <StaleDataBanner query={detail} />
      {story && detail.isLoadingError && (
        <Notice
          isFullWidth
          icon={TriangleAlert}
          message={t('story.detailFailed')}
          action={{ label: t('common:retry'), onPress: retryDetail }}
        />
      )}
      {story ? (
        <StoryContent key={storyId} story={story} detail={detail} />
      ) : (
        <StoryPlaceholder error={detail.error} onRetry={retryDetail} />
      )}
    </Screen>
  );
}
