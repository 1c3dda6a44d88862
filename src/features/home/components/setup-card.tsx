import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { Button } from '@/components/ui/button';
import { Card, DividedRows } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { RoadIllustration } from '@/components/ui/road-illustration';
import { Text } from '@/components/ui/text';
import { useIsSmallScreen } from '../use-is-small-screen';
import type { SetupStep } from '../use-setup-steps';

const STEPS = ['truck', 'trip', 'entry'] as const;
const STEP_URLS = { truck: '/registry/trucks/new?next=trip', trip: '/trips/new', entry: '/assistant' } as const;

const markerStyles = tv({
  base: 'size-8 items-center justify-center rounded-full bg-inset',
  variants: { isDone: { true: 'bg-positive-tint' }, isNext: { true: 'bg-accent' } },
});

function StepRow({ step, isDone, isNext }: { step: SetupStep; isDone: boolean; isNext: boolean }): ReactElement {
  const { t } = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const title = t(`home.setup.${step}.title`);
  const description = isDone ? t('home.setup.done') : t(`home.setup.${step}.description`);
  return (
    <View accessible aria-label={`${title}: ${description}`} className="flex-row items-center gap-3 py-1.5">
      <View className={markerStyles({ isDone, isNext })}>
        {isDone ? (
          <Icon icon={Check} color="positive" size={18} />
        ) : (
          <Text variant="label" tone={isNext ? 'onAccent' : 'foreground'}>
            {STEPS.indexOf(step) + 1}
          </Text>
        )}
      </View>
      <View className="flex-1">
        <Text variant="label" tone={isDone ? 'muted' : 'foreground'}>
          {title}
        </Text>
        {!isSmallScreen && (
          <Text variant="secondary" tone="muted">
            {description}
          </Text>
        )}
      </View>
    </View>
  );
}

interface SetupCardProps {
  steps: Record<SetupStep, boolean>;
  /** True when the card is Home's main content, with no other action beside it. */
  isProminent: boolean;
}

/** Shows nothing once every step is done. */
export function SetupCard({ steps, isProminent }: SetupCardProps): ReactElement | null {
  const { t } = useTranslation();
  const isSmallScreen = useIsSmallScreen();
  const nextStep = STEPS.find((step) => !steps[step]);
  if (!nextStep) return null;

  return (
    <Card className="gap-2">
      {isProminent && !isSmallScreen && (
        <View className="mb-1 h-28 justify-end overflow-hidden rounded-tile">
          <RoadIllustration signIcon={Flag} />
        </View>
      )}
      <Text role="heading" variant="heading">
        {t(`home.setup.${nextStep}.heading`)}
      </Text>
      <DividedRows>
        {STEPS.map((step) => (
          <StepRow key={step} step={step} isDone={steps[step]} isNext={step === nextStep} />
        ))}
      </DividedRows>
      <Button
        variant={isProminent ? 'primary' : 'tinted'}
        label={t(`home.setup.${nextStep}.action`)}
        onPress={() => router.navigate(STEP_URLS[nextStep])}
      />
    </Card>
  );
}
