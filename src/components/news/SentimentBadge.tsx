import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { getSentimentSide, type SentimentSide } from '@/domain/story';
import type { SentimentLabel } from '@/services/api/schema';
import type { Tone } from '@/styles/tokens';

export const SENTIMENT_APPEARANCES: Record<SentimentSide, { icon: LucideIcon; tone: Tone }> = {
  bullish: { icon: TrendingUp, tone: 'positive' },
  neutral: { icon: Minus, tone: 'neutral' },
  bearish: { icon: TrendingDown, tone: 'negative' },
};

export function SentimentBadge({ label }: { label: SentimentLabel }): ReactNode {
  const { t } = useTranslation('news');
  const side = getSentimentSide(label);
  return <Badge label={t(`sentiment.${side}`)} {...SENTIMENT_APPEARANCES[side]} />;
}
