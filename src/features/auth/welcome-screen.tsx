import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useSessionState } from '@/data/hooks/use-session';
import { BrandMark } from './components/brand-mark';
import { SignOutNotice } from './components/sign-out-notice';
import { WelcomeHero } from './components/welcome-hero';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const state = useSessionState();
  const signOutReason = state.status === 'signedOut' ? state.reason : null;

  const header = (
    <>
      <View className="flex-row items-center gap-2.5">
        <BrandMark />
        <Text variant="subtitle" className="flex-1 font-bold">
          {t('auth.appName')}
        </Text>
        <Button
          variant="surface"
          size="medium"
          label={t('auth.signIn.submit')}
          onPress={() => router.push('/sign-in')}
        />
      </View>
      {signOutReason && <SignOutNotice reason={signOutReason} />}
    </>
  );
  const footer = (
    <>
      <Button label={t('auth.welcome.owner')} className="px-3" onPress={() => router.push('/sign-up')} />
      <Button
        variant="surface"
        className="px-3"
        label={t('auth.welcome.driver')}
        onPress={() => router.push('/sign-up?invite=true')}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <WelcomeHero />
      <View className="-mb-3 gap-1 pt-1">
        <Text role="heading" variant="title">
          {t('auth.welcome.title')}
        </Text>
        <Text tone="muted">{t('auth.welcome.message')}</Text>
      </View>
    </Screen>
  );
}
