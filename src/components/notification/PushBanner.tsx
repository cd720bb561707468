import { useIsFocused, useLinkTo } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { hidePushBanner, usePushBannerStore } from '@/stores/push-banner-store';

const DISPLAY_DURATION_MS = 8000;

/** Each stack screen has its own, because a native modal would cover a banner at the app's root. */
export function PushBanner(): ReactNode {
  const { t } = useTranslation('alerts');
  const linkTo = useLinkTo();
  const isFocused = useIsFocused();
  const push = usePushBannerStore((state) => (isFocused ? state.push : null));

  useEffect(() => {
    if (push === null) {
      return;
    }
    const timer = setTimeout(hidePushBanner, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [push]);

  if (push === null) {
    return null;
  }
  const { title, message, path } = push;

  const openPush = (): void => {
    hidePushBanner();
    if (path !== null) {
      linkTo(`/${path}`);
    }
  };

  return (
    <View style={styles.position}>
      <Animated.View entering={FadeInUp}>
        <Row gap="xxs" style={styles.banner}>
          <Touchable
            aria-label={t('banner.label', { title, message })}
            onPress={openPush}
            style={styles.content}
          >
            <IconCircle icon={BellRing} size={36} />
            <View style={styles.texts}>
              <Text font="semibold" numberOfLines={1}>
                {title}
              </Text>
              <Text color="textSecondary" numberOfLines={3}>
                {message}
              </Text>
            </View>
          </Touchable>
          <IconButton icon={X} size={18} label={t('banner.dismiss')} onPress={hidePushBanner} />
        </Row>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  position: {
    position: 'absolute',
    top: rt.insets.top + theme.spacing.xs,
    right: theme.spacing.xs,
    left: theme.spacing.xs,
  },
  banner: {
    paddingLeft: theme.spacing.sm,
    borderWidth: 1,
    borderRadius: theme.radii.sheet,
    borderColor: theme.colors.accent,
    backgroundColor: theme.colors.surface,
    boxShadow: `0 6px 20px -4px ${theme.colors.backdrop}`,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingVertical: theme.spacing.sm,
  },
  texts: { flex: 1 },
}));
