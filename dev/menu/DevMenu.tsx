import { useReactQueryDevTools } from '@dev-plugins/react-query';
import type { ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SheetTitle } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { useDisclosure } from '@/hooks/app/useDisclosure';
import { useRuntime } from '@/hooks/app/useRuntime';
import { showSnackbar } from '@/stores/snackbar-store';
import { MENU_SECTIONS, type MenuAction } from './menu-actions';

const SAMPLE_DATA_NOTICE =
  'Prices, stories and transfers are sample data, unless server/.env names real sources. Sign-in, the store and pushes are fakes.';

export function DevMenu(): ReactNode {
  const runtime = useRuntime();
  const menu = useDisclosure();
  useReactQueryDevTools(runtime.queryClient);

  const runAction = async (action: MenuAction): Promise<void> => {
    menu.close();
    try {
      await action(runtime);
    } catch (error) {
      showSnackbar({ message: String(error) });
    }
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer menu"
        onPress={menu.open}
        style={styles.handle}
      >
        <View style={styles.handleBar} />
      </Pressable>
      <Modal visible={menu.isOpen} animationType="fade" onRequestClose={menu.close}>
        <View style={styles.panel}>
          <ScrollContent gap="xs">
            <SheetTitle title="Developer menu">
              <TextButton label="Done" onPress={menu.close} />
            </SheetTitle>
            <Notice tone="accent" message={SAMPLE_DATA_NOTICE} />
            {Object.entries(MENU_SECTIONS).map(([title, actions]) => (
              <View key={title}>
                <SectionHeader title={title} />
                <Row wraps>
                  {Object.entries(actions).map(([label, action]) => (
                    <Chip key={label} label={label} onPress={() => void runAction(action)} />
                  ))}
                </Row>
              </View>
            ))}
          </ScrollContent>
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create((theme, rt) => ({
  // No header has a control at its top centre.
  handle: {
    position: 'absolute',
    top: rt.insets.top,
    alignSelf: 'center',
    alignItems: 'center',
    width: 32,
    height: 24,
  },
  handleBar: {
    width: 28,
    height: 4,
    marginTop: theme.spacing.xxs,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.borderStrong,
  },
  panel: {
    flex: 1,
    paddingTop: rt.insets.top,
    paddingBottom: rt.insets.bottom,
    backgroundColor: theme.colors.canvas,
  },
}));
