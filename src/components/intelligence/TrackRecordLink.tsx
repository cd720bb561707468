import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { LinkCard } from '@/components/ui/LinkCard';

export function TrackRecordLink(): ReactNode {
  const { t } = useTranslation('intelligence');
  const navigation = useNavigation();
  return (
    <LinkCard
      icon={Target}
      title={t('trackRecord.title')}
      message={t('trackRecord.summary')}
      onPress={() => navigation.navigate('TrackRecord')}
    >
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </LinkCard>
  );
}
