import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

export function SignInCard(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Card>
      <Row gap="sm">
        <IconCircle icon={UserRound} />
        <Text role="heading" size="md" font="semibold">
          {t('guest.title')}
        </Text>
      </Row>
      <Text color="textSecondary">{t('guest.message')}</Text>
      <ButtonPair
        secondary={{
          label: t('guest.seePremium'),
          onPress: () => navigation.navigate('Paywall', { reason: 'account' }),
        }}
        primary={{
          label: t('guest.signIn'),
          onPress: () => navigation.navigate('SignIn', { reason: 'account' }),
        }}
      />
    </Card>
  );
}
