import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconMessage } from '@/components/ui/IconMessage';
import { Touchable } from '@/components/ui/Touchable';
import { usePlanDescription } from '@/hooks/premium/usePlanDescription';
import type { User } from '@/services/api/schema';

export function SubscriptionCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useNavigation();
  const { name, status } = usePlanDescription(user);
  const detail = t(`planDetail.${user.authProvider}`, { status });
  return (
    <Touchable
      aria-label={t('common:fieldValue', { label: name, value: detail })}
      onPress={() => navigation.navigate('Paywall', { reason: 'account' })}
    >
      <Card>
        <IconMessage
          icon={Crown}
          tone={user.isPremium ? 'accent' : 'neutral'}
          title={name}
          message={detail}
        >
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </IconMessage>
      </Card>
    </Touchable>
  );
}
