import { useField } from 'formik';
import Diff from 'lucide-react-native/icons/diff';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { type AlertCondition, MIN_SENTIMENT_STORY_COUNT } from '@/domain/alert';
import { toggleSign } from '@/domain/alert-form';
import { describeCurrentValue, formatThreshold } from '@/domain/alert-text';
import { useCoinSentiment } from '@/hooks/market/useCoinSentiment';
import { AlreadyTrueNotice } from './AlreadyTrueNotice';
import { PresetField } from './PresetField';

/** The cut points between the sentiment labels. */
const PRESET_SCORES = ['-0.35', '-0.15', '0.15', '0.35'];

interface SentimentFieldsProps {
  coinId: string;
  condition: AlertCondition;
}

export function SentimentFields({ coinId, condition }: SentimentFieldsProps): ReactNode {
  const { t } = useTranslation('alerts');
  const [{ value: text }, , { setValue }] = useField<string>('threshold');
  const sentiment = useCoinSentiment(coinId).data;
  const currentScore = sentiment && !sentiment.isLowData ? sentiment.meanScore : null;

  // The decimal keypad of iOS has no minus key.
  const signButton = (
    <View style={styles.signButton}>
      <IconButton
        isRaised
        icon={Diff}
        size={18}
        color="accent"
        label={t('form.sentiment.changeSign')}
        onPress={() => void setValue(toggleSign(text))}
      />
    </View>
  );
  return (
    <>
      <PresetField
        name="threshold"
        label={t('form.sentiment.label')}
        hint={t('form.sentiment.hint')}
        leading={signButton}
        suffix={describeCurrentValue('coin_sentiment', currentScore)}
        presets={PRESET_SCORES.map((value) => ({
          value,
          label: formatThreshold('coin_sentiment', value),
        }))}
      />
      <AlreadyTrueNotice condition={condition} currentValue={currentScore} />
      {sentiment?.isLowData && (
        <Notice
          icon={Info}
          message={t('form.lowData', {
            symbol: sentiment.symbol,
            count: sentiment.storyCount,
            minStoryCount: MIN_SENTIMENT_STORY_COUNT,
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  signButton: { marginLeft: -11 },
});
