import type { ReactNode } from 'react';
import { CoinLogo } from '@/components/market/CoinLogo';
import { ASSET_COIN_IDS } from '@/domain/whale-feed';
import { useCoin } from '@/hooks/market/useCoins';
import type { WhaleAsset } from '@/services/api/schema';

export function AssetLogo({ asset, size }: { asset: WhaleAsset; size?: number }): ReactNode {
  const logoPath = useCoin(ASSET_COIN_IDS[asset])?.logoPath ?? null;
  return <CoinLogo coin={{ symbol: asset, logoPath }} size={size} />;
}
