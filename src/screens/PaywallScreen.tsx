import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LegalLinks } from '@/components/account/LegalLinks';
import { CheckoutNotice } from '@/components/premium/CheckoutNotice';
import { CurrentPlanCard } from '@/components/premium/CurrentPlanCard';
import { PlanPicker } from '@/components/premium/PlanPicker';
import { PremiumBenefits } from '@/components/premium/PremiumBenefits';
import { SubscribeButton } from '@/components/premium/SubscribeButton';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Spinner } from '@/components/ui/Spinner';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useUser } from '@/hooks/account/useSession';
import { useSignedInAction } from '@/hooks/account/useSignedInAction';
import { type CheckoutRequest, useCheckout } from '@/hooks/premium/useCheckout';
import { useCloseOnUpgrade } from '@/hooks/premium/useCloseOnUpgrade';
import { useProducts } from '@/hooks/premium/useProducts';
import type { ScreenProps } from '@/navigation/routes';
import { getStoreName, openSubscriptionSettings } from '@/services/billing/store-settings';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation('premium');
  const user = useUser();
  const products = useProducts();
  const [chosenId, setChosenId] = useState<string>();
  const checkout = useCheckout();
  const startCheckout = useSignedInAction<CheckoutRequest>(checkout.mutate, ({ type }) => ({
    reason: type,
  }));
  useCloseOnUpgrade();

  const product = products.data?.find(({ id }) => id === chosenId) ?? products.data?.[0];
  const footer = (
    <>
      <CheckoutNotice checkout={checkout} />
      {user?.isPremium ? (
        <Button label={t('manage')} onPress={openSubscriptionSettings} />
      ) : (
        <SubscribeButton
          product={product}
          isLoading={checkout.isPending && checkout.variables.type === 'purchase'}
          isDisabled={checkout.isPending}
          onPress={(productId) => startCheckout({ type: 'purchase', productId })}
        />
      )}
      <LegalLinks
        note={t(user?.isPremium ? 'manageNote' : 'renewalNote', { store: getStoreName() })}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <StackHeader isModal>
        <View style={styles.restore}>
          {checkout.isPending ? (
            <Spinner />
          ) : (
            <TextButton label={t('restore')} onPress={() => startCheckout({ type: 'restore' })} />
          )}
        </View>
      </StackHeader>
      <ScrollContent>
        <View style={styles.content}>
          <BrandMark size={44} />
          <View style={styles.titles}>
            <Text role="heading" size="xxl" font="bold">
              {t('title')}
            </Text>
            <Text size="md" color="textSecondary">
              {user?.isPremium ? t('subscribed') : t(`reason.${route.params.reason}`)}
            </Text>
          </View>
          <PremiumBenefits />
          {user?.isPremium ? (
            <CurrentPlanCard user={user} />
          ) : (
            <PlanPicker products={products} selectedId={product?.id} onSelect={setChosenId} />
          )}
          <Text size="xs" color="textMuted">
            {t('storeTerms')}
          </Text>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  restore: { paddingRight: 10 },
  content: { gap: theme.spacing.md, paddingHorizontal: theme.spacing.xs },
  titles: { gap: theme.spacing.xxs },
}));
