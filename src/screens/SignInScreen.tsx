import Bell from 'lucide-react-native/icons/bell';
import Star from 'lucide-react-native/icons/star';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { LegalLinks } from '@/components/account/LegalLinks';
import { ProviderLogo } from '@/components/account/ProviderLogo';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { useCloseScreenWhen } from '@/hooks/account/useCloseScreenWhen';
import { useIsSignedIn } from '@/hooks/account/useSession';
import { useAuthProviders, useSignIn } from '@/hooks/account/useSignIn';
import type { ScreenProps } from '@/navigation/routes';
import { ApiError, getErrorMessage } from '@/services/api/api-error';

const BENEFITS = [
  { name: 'watchlist', icon: Star },
  { name: 'portfolio', icon: Wallet },
  { name: 'alerts', icon: Bell },
] as const;

export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation('account');
  const providers = useAuthProviders();
  const signIn = useSignIn();
  useCloseScreenWhen(useIsSignedIn());

  const errorMessage =
    signIn.error instanceof ApiError ? getErrorMessage(signIn.error) : t('signIn.providerFailed');
  const footer = (
    <View style={styles.actions}>
      {signIn.isError && <Notice tone="negative" message={errorMessage} />}
      {providers.map((provider) => (
        <Button
          key={provider}
          variant={provider}
          leading={<ProviderLogo provider={provider} />}
          label={t(`signIn.provider.${provider}`)}
          isLoading={signIn.isPending && signIn.variables === provider}
          isDisabled={signIn.isPending}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
      <LegalLinks note={t('signIn.privacyNote')} />
    </View>
  );

  return (
    <Screen footer={footer}>
      <StackHeader isModal />
      <ScrollContent>
        <View style={styles.introduction}>
          <BrandMark size={60} />
          <Text role="heading" size="xxl" font="bold">
            {t(`signIn.title.${route.params.reason}`, route.params)}
          </Text>
          {BENEFITS.map(({ name, icon }) => (
            <Row key={name} gap="sm">
              <IconCircle icon={icon} />
              <Text size="md" color="textSecondary">
                {t(`signIn.benefits.${name}`)}
              </Text>
            </Row>
          ))}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  introduction: {
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.xs,
    paddingTop: '12%',
  },
  actions: { gap: theme.spacing.sm, paddingHorizontal: theme.spacing.xs },
}));
