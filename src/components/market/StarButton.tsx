import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import type { StarChange } from '@/hooks/market/useCoinStars';
import type { Coin } from '@/services/api/schema';

export interface StarButtonProps {
  coin: Coin;
  isStarred: boolean;
  onStarChange: (change: StarChange) => void;
}

export function StarButton({ coin, isStarred, onStarChange }: StarButtonProps): ReactNode {
  const { t } = useTranslation('market');
  return (
    <IconButton
      icon={Star}
      label={t(isStarred ? 'star.remove' : 'star.add', { name: coin.name })}
      color={isStarred ? 'accent' : 'textMuted'}
      isFilled={isStarred}
      onPress={() => onStarChange({ coin, isStarred: !isStarred })}
    />
  );
}
