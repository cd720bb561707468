import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { spacing } from '@/styles/tokens';
import { Row } from './Row';
import { Text } from './Text';

const TALL_SNAP_POINTS = ['92%'];

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
}

interface SheetFrameProps extends SheetProps {
  children: ReactNode;
  /** Gives the sheet a fixed height, for children that include their own bottom-sheet list. */
  isTall?: boolean;
}

/** A bottom sheet that by default fits its content, pads it and scrolls it. */
export function Sheet({ isOpen, onClose, isTall = false, children }: SheetFrameProps): ReactNode {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isPresented = useRef(false);

  useEffect(() => {
    if (isOpen === isPresented.current) {
      return;
    }
    isPresented.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) {
      modalRef.current?.present();
    } else {
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  const handleDismiss = (): void => {
    isPresented.current = false;
    onClose();
  };

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen || !isFocused) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isOpen, isFocused]);

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible sheet would hide its controls from screen readers.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + spacing.xs}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      stackBehavior="push"
      onDismiss={handleDismiss}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      {isTall ? (
        <View
          accessibilityViewIsModal
          onAccessibilityEscape={onClose}
          style={[styles.content, styles.fill]}
        >
          {children}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={styles.content}>
            {children}
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

export function SheetTitle({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Row justify="space-between">
      <Text role="heading" size="lg" font="semibold">
        {title}
      </Text>
      {children}
    </Row>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.65}
      accessibilityLabel={t('close')}
      accessibilityHint={t('closeSheetHint')}
    />
  );
}

function SheetBackground(): ReactNode {
  return <View style={styles.background} />;
}

function SheetHandle(): ReactNode {
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  fill: { flex: 1 },
  content: {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.gutter,
    paddingBottom: rt.insets.bottom + theme.spacing.md,
  },
  background: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopWidth: 1,
    borderTopLeftRadius: theme.radii.sheet,
    borderTopRightRadius: theme.radii.sheet,
    borderColor: theme.colors.borderStrong,
    backgroundColor: theme.colors.surface,
  },
  handle: { alignItems: 'center', paddingTop: theme.spacing.xs, paddingBottom: theme.spacing.sm },
  handleBar: {
    width: 36,
    height: 4,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.borderStrong,
  },
}));
