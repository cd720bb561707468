import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button, type ButtonProps } from './Button';

interface ButtonPairProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** Two buttons side by side, or stacked where their labels do not fit. */
export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactNode {
  return (
    <View style={styles.pair}>
      <View style={styles.slot}>
        <Button variant="secondary" {...secondary} />
      </View>
      <View style={styles.slot}>
        <Button {...primary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.xs },
  slot: { flexGrow: 1 },
}));
