import type { UseQueryResult } from '@tanstack/react-query';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Notice } from '@/components/ui/Notice';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { calculateYearlySavingPercent } from '@/domain/subscription';
import type { Product } from '@/services/billing/billing';
import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption';

interface PlanPickerProps {
  products: UseQueryResult<Product[]>;
  selectedId: string | undefined;
  onSelect: (productId: string) => void;
}

export function PlanPicker({ products, selectedId, onSelect }: PlanPickerProps): ReactNode {
  const { t } = useTranslation(['premium', 'common']);
  if (products.isPending) {
    return (
      <Skeleton>
        <View style={styles.list}>
          <SkeletonBlock height={PLAN_OPTION_HEIGHT} />
          <SkeletonBlock height={PLAN_OPTION_HEIGHT} />
        </View>
      </Skeleton>
    );
  }
  if (products.data === undefined) {
    const retry = { label: t('common:retry'), onPress: products.refetch };
    return <Notice icon={Store} message={t('plansUnavailable')} action={retry} />;
  }

  const monthlyPrice = products.data.find(({ period }) => period === 'monthly')?.price;
  const getSavingPercent = ({ period, price }: Product): number | null =>
    period === 'yearly' && monthlyPrice ? calculateYearlySavingPercent(monthlyPrice, price) : null;
  return (
    <View role="radiogroup" aria-label={t('plans')} style={styles.list}>
      {products.data.map((product) => (
        <PlanOption
          key={product.id}
          product={product}
          savingPercent={getSavingPercent(product)}
          isSelected={product.id === selectedId}
          onPress={() => onSelect(product.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { gap: theme.spacing.xs },
}));
