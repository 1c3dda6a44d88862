import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { PressableScale } from '@/components/ui/pressable-scale';
import { TabHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { countRemainingMessages } from '@/data/assistant/message-quota';
import { useAccount } from '@/data/hooks/use-session';
import { openMessagePlan } from '../navigation';

const LOW_MESSAGE_COUNT = 5;
/** In dp at the default font size. */
const MIN_LONG_LABEL_WIDTH = 390;

function QuotaPill({ remaining, limit }: { remaining: number; limit: number | null }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_LONG_LABEL_WIDTH;
  return (
    <PressableScale
      aria-label={t('assistant.remainingLabel', { remaining, limit })}
      className="min-h-12 justify-center rounded-full bg-card px-3.5"
      onPress={openMessagePlan}
    >
      <Text variant="secondary" tone={remaining <= LOW_MESSAGE_COUNT ? 'warning' : 'muted'} className="font-medium">
        {t(isWide ? 'assistant.remaining' : 'assistant.remainingShort', { remaining, limit })}
      </Text>
    </PressableScale>
  );
}

export function AssistantHeader(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const remaining = countRemainingMessages(account);
  return (
    <View className="gap-3 px-5 pb-3">
      <TabHeader
        title={t('assistant.title')}
        trailing={
          <>
            {remaining !== null && <QuotaPill remaining={remaining} limit={account.limits.assistantMessageCount} />}
            <IconButton
              icon={Plus}
              label={t('assistant.manualEntry')}
              onPress={() => router.navigate('/entries/new')}
            />
          </>
        }
      />
      {remaining === 0 && (
        <Banner
          icon={Lock}
          tone="warning"
          message={t('assistant.quota.message')}
          action={{ label: t('assistant.quota.action'), onPress: openMessagePlan }}
        />
      )}
    </View>
  );
}
