import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

const ACTION_WIDTH = 88;

interface RemovableRowProps {
  onPress: () => void;
  onRemove: () => void;
  children: ReactNode;
}

/** Calls `onRemove` after a left swipe that reveals the whole label, or its accessibility action. */
export function RemovableRow({ onPress, onRemove, children }: RemovableRowProps): ReactNode {
  const { t } = useTranslation('market');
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
      onSwipeableClose={() => setIsSwiping(false)}
    >
      <View style={styles.background}>
        <Touchable
          // The release that ends a swipe must not also press the row.
          onPress={isSwiping ? undefined : onPress}
          accessibilityActions={[{ name: 'remove', label: t('watchlist.remove') }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'remove') {
              onRemove();
            }
          }}
          style={styles.content}
        >
          {children}
        </Touchable>
      </View>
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
  background: { backgroundColor: theme.colors.canvas },
  content: { paddingHorizontal: theme.spacing.gutter },
  action: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    backgroundColor: theme.colors.negative,
  },
  label: { minWidth: ACTION_WIDTH, alignItems: 'center' },
}));
