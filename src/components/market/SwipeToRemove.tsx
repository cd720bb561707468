import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const ACTION_WIDTH = 88;

interface SwipeToRemoveProps {
  onRemove: () => void;
  children: ReactNode;
}

/** Calls `onRemove` when the row is released after a left swipe that reveals the whole label. */
export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  const handleSwipe = (): void => {
    // The row stays mounted when the removal fails at once, and must not stay open then.
    swipeableRef.current?.close();
    onRemove();
  };
  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={ACTION_WIDTH}
      renderRightActions={() => <RemoveAction />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={handleSwipe}
      onSwipeableWillClose={() => setIsSwiping(false)}
    >
      <View style={[styles.content, isSwiping && styles.swipedContent]}>{children}</View>
    </Swipeable>
  );
}

function RemoveAction(): ReactNode {
  const { t } = useTranslation('market');
  return (
    <View aria-hidden style={styles.action}>
      <View style={styles.label}>
        <Icon icon={Trash} size={18} color="onAccent" />
        <Text size="xs" font="semibold" color="onAccent">
          {t('watchlist.remove')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { backgroundColor: theme.colors.canvas },
  // The release that ends a swipe must not also press the row.
  swipedContent: { pointerEvents: 'none' },
  action: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    backgroundColor: theme.colors.negative,
  },
  label: { minWidth: ACTION_WIDTH, alignItems: 'center' },
}));
