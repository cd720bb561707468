import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

const DOCUMENTS = ['terms', 'privacy'] as const;

/** The small print under a screen's main action, with links to both legal documents. */
export function LegalLinks({ note }: { note: string }): ReactNode {
  const { t } = useTranslation('legal');
  const navigation = useNavigation();
  return (
    <View>
      <Text size="xs" color="textMuted" align="center">
        {note}
      </Text>
      <Row justify="center" gap="sm">
        {DOCUMENTS.map((document) => (
          <TextButton
            key={document}
            size="xs"
            font="medium"
            label={t(`${document}.name`)}
            onPress={() => navigation.navigate('Legal', { document })}
          />
        ))}
      </Row>
    </View>
  );
}
