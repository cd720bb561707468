import type { CyclePhase, FearGreedLabel } from '@/services/api/schema';
import type { ColorName } from '@/styles/tokens';

export const FEAR_GREED_COLORS: Record<FearGreedLabel, ColorName> = {
  extreme_fear: 'negative',
  fear: 'caution',
  neutral: 'warning',
  greed: 'positive',
  extreme_greed: 'positive',
};

export const CYCLE_PHASE_COLORS: Record<CyclePhase, ColorName> = {
  accumulation: 'info',
  early_bull: 'positive',
  late_bull: 'warning',
  distribution: 'caution',
  bear: 'negative',
};
