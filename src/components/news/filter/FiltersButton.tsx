import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';

/** In a narrower window the filter bar fits on one line only without this button's label. */
const MIN_LABELLED_WINDOW_WIDTH = 360;

interface FiltersButtonProps {
  isActive: boolean;
  onPress: () => void;
}

export function FiltersButton({ isActive, onPress }: FiltersButtonProps): ReactNode {
  const { t } = useTranslation('news');
  const { width } = useWindowDimensions();
  const buttonProps = { icon: SlidersHorizontal, label: t('filter.open'), onPress };
  if (width < MIN_LABELLED_WINDOW_WIDTH) {
    return (
      <IconButton isRaised size={18} color={isActive ? 'accent' : undefined} {...buttonProps} />
    );
  }
  return <Chip isSelected={isActive} {...buttonProps} />;
}
