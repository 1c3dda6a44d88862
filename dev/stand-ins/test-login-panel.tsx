import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useLanguage } from '@/i18n/use-language';
import { TEST_EMAILS, TEST_PASSWORD } from './test-logins';

const ROLES = ['independentTrucker', 'fleetOwner', 'fleetDriver'] as const;

const TEXTS = {
  'pt-BR': { title: 'Contas de teste', independentTrucker: 'Autônomo', fleetOwner: 'Frota', fleetDriver: 'Motorista' },
  en: { title: 'Test accounts', independentTrucker: 'Trucker', fleetOwner: 'Fleet', fleetDriver: 'Driver' },
};

export function TestLoginPanel({ onSignIn }: { onSignIn(email: string, password: string): void }): ReactElement {
  const texts = TEXTS[useLanguage()];
  return (
    <View className="gap-2">
      <Text variant="secondary" tone="muted" className="text-center">
        {texts.title}
      </Text>
      <View className="flex-row gap-2">
        {ROLES.map((role) => (
          <Button
            key={role}
            variant="tinted"
            size="medium"
            className="grow px-2"
            label={texts[role]}
            onPress={() => onSignIn(TEST_EMAILS[role], TEST_PASSWORD)}
          />
        ))}
      </View>
    </View>
  );
}
