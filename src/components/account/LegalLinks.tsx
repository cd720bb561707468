import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { TextButton } from '@/components/ui/TextButton';

const DOCUMENTS = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Row justify="center" gap="sm">
      {DOCUMENTS.map((document) => (
        <TextButton
          key={document}
          size="xs"
          font="medium"
          label={t(`legal.${document}`)}
          onPress={() => navigation.navigate('Legal', { document })}
        />
      ))}
    </Row>
  );
}
