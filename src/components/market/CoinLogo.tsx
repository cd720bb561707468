import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { Coin } from '@/services/api/schema';

interface CoinLogoProps {
  /** Undefined shows an empty circle. */
  coin: Pick<Coin, 'symbol' | 'logoPath'> | undefined;
  size?: number;
}

export function CoinLogo({ coin, size = 32 }: CoinLogoProps): ReactNode {
  const { apiBaseUrl } = useRuntime();
  const isOffline = useIsOffline();
  const [failure, setFailure] = useState<{ logoPath: string; isOffline: boolean } | null>(null);
  const logoPath = coin?.logoPath ?? null;
  // A logo that failed offline is requested again on reconnection.
  const hasFailed = failure?.logoPath === logoPath && failure.isOffline === isOffline;
  const hasImage = logoPath !== null && !hasFailed;
  return (
    <View aria-hidden style={styles.circle(size)}>
      {hasImage ? (
        <Image
          source={`${apiBaseUrl}${logoPath}`}
          recyclingKey={logoPath}
          cachePolicy="memory-disk"
          onError={() => setFailure({ logoPath, isOffline })}
          style={{ width: size, height: size }}
        />
      ) : (
        <Text
          font="bold"
          color="textSecondary"
          allowFontScaling={false}
          style={styles.initials(size)}
        >
          {coin?.symbol.slice(0, 2)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  circle: (size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.overlay,
  }),
  initials: (size: number) => ({ fontSize: size * 0.38, lineHeight: size * 0.6 }),
}));
