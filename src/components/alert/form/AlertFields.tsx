import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CoinField } from '@/components/market/CoinField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { WHALE_COIN_IDS } from '@/domain/alert';
import {
  type AlertFormValues,
  changeAlertType,
  DEFAULT_COIN_ID,
  hasOperator,
  toAlertCondition,
} from '@/domain/alert-form';
import { explainAlert } from '@/domain/alert-text';
import type { AlertType } from '@/services/api/schema';
import { AlertTypePicker } from './AlertTypePicker';
import { CrossingsCard } from './CrossingsCard';
import { FearGreedFields } from './FearGreedFields';
import { PercentMoveFields } from './PercentMoveFields';
import { PriceLevelFields } from './PriceLevelFields';
import { SentimentFields } from './SentimentFields';
import { WhaleFields } from './WhaleFields';

const OPERATORS = ['above', 'below', 'crosses'] as const;
const REPEAT_MODES = ['once', 'recurring'] as const;

export function AlertFields(): ReactNode {
  const { t } = useTranslation('alerts');
  const { values, errors, setValues, setTouched, setFieldValue } =
    useFormikContext<AlertFormValues>();
  const { type } = values;
  const condition = toAlertCondition(values);
  const requiredCoinId = values.coinId ?? DEFAULT_COIN_ID;
  const allowsAnyCoin = type === 'whale' || type === 'breaking_news';
  const operatorKey = type === 'pct_move' ? 'moveOperator' : 'levelOperator';

  const selectType = (nextType: AlertType): void => {
    void setTouched({}, false);
    void setValues(changeAlertType(values, nextType));
  };

  return (
    <>
      <AlertTypePicker type={type} onChange={selectType} />
      {type !== 'fear_greed' && (
        <CoinField
          coinId={allowsAnyCoin ? values.coinId : requiredCoinId}
          allowsAnyCoin={allowsAnyCoin}
          allowedCoinIds={type === 'whale' ? WHALE_COIN_IDS : undefined}
          error={errors.coinId}
          onChange={(coinId) => void setFieldValue('coinId', coinId)}
        />
      )}
      {hasOperator(type) && (
        <SegmentedControl
          label={t('form.operatorLabel')}
          options={OPERATORS.map((value) => ({ value, label: t(`form.${operatorKey}.${value}`) }))}
          value={values.operator}
          onChange={(operator) => void setFieldValue('operator', operator)}
        />
      )}
      {type === 'price_level' && <PriceLevelFields coinId={requiredCoinId} condition={condition} />}
      {type === 'pct_move' && <PercentMoveFields coinId={requiredCoinId} condition={condition} />}
      {type === 'coin_sentiment' && (
        <SentimentFields coinId={requiredCoinId} condition={condition} />
      )}
      {type === 'fear_greed' && <FearGreedFields condition={condition} />}
      {type === 'whale' && <WhaleFields threshold={condition.threshold} />}
      <SegmentedControl
        label={t('form.repeatLabel')}
        options={REPEAT_MODES.map((value) => ({ value, label: t(`form.repeat.${value}`) }))}
        value={values.repeat}
        onChange={(repeat) => void setFieldValue('repeat', repeat)}
      />
      <Text size="xs" color="textSecondary">
        {explainAlert(condition, values.repeat)}
      </Text>
      {type === 'price_level' && (
        <CrossingsCard coinId={requiredCoinId} threshold={condition.threshold} />
      )}
    </>
  );
}
