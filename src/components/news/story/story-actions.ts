import { openBrowserAsync } from 'expo-web-browser';
import { t } from 'i18next';
import { Share } from 'react-native';
import type { Story } from '@/services/api/schema';
import { showSnackbar } from '@/stores/snackbar-store';

export function openArticle(url: string): void {
  openBrowserAsync(url).catch(() =>
    showSnackbar({ message: t('story.openFailed', { ns: 'news' }) }),
  );
}

export function shareStory({ title, url }: Story): void {
  // Android ignores the `url` field, so the link is part of the message.
  Share.share({ title, message: `${title}\n${url}` }).catch(() =>
    showSnackbar({ message: t('story.shareFailed', { ns: 'news' }) }),
  );
}
