import type { TFunction } from 'i18next';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFieldError, useFieldContext } from '@/components/form/form-context';
import { CitySheet } from '@/components/places/city-sheet';
import { Card, Divider } from '@/components/ui/card';
import { FieldMessage } from '@/components/ui/field-message';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { formatKm } from '@/domain/numbers';
import type { NamedPosition } from '@/domain/places';
import type { Language } from '@/domain/records';
import { useLanguage } from '@/i18n/use-language';
import type { RouteState, TripRoute } from './use-trip-route';

const END_ICONS = { origin: CircleDot, destination: MapPin };

interface PlaceFieldProps {
  end: 'origin' | 'destination';
  recentPlaces: readonly NamedPosition[];
}

export function PlaceField({ end, recentPlaces }: PlaceFieldProps): ReactElement {
  const { t } = useTranslation();
  const field = useFieldContext<NamedPosition | null>();
  const [isOpen, setIsOpen] = useState(false);
  const namedPosition = field.state.value;
  const error = getFieldError(field);
  const label = t(`trips.fields.${end}`);
  const text = namedPosition?.name ?? t(`trips.form.${end}Placeholder`);

  return (
    <>
      <PressableScale
        aria-label={`${label}: ${text}`}
        className="flex-row items-center gap-3 py-2.5"
        onPress={() => setIsOpen(true)}
      >
        <Icon icon={END_ICONS[end]} color={error ? 'negative' : 'accent'} size={20} />
        <View className="flex-1">
          <Text variant="secondary" tone="muted">
            {label}
          </Text>
          <Text
            variant="heading"
            tone={namedPosition ? 'foreground' : 'muted'}
            numberOfLines={2}
            className={namedPosition ? undefined : 'font-normal'}
          >
            {text}
          </Text>
        </View>
      </PressableScale>
      <FieldMessage error={error} className="pb-2 pl-8" />
      <CitySheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        value={namedPosition}
        recentPlaces={recentPlaces}
        onSelect={field.handleChange}
      />
    </>
  );
}

function describeRoute(t: TFunction, { routeKm, routeSource }: TripRoute, language: Language): string {
  if (routeKm === 0) return t('trips.form.route.samePlace');
  return t(`trips.form.route.${routeSource ?? 'road'}`, { km: formatKm(routeKm, language) });
}

function RouteStatus({ state }: { state: RouteState }): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  if (state.status === 'idle') return null;
  const message =
    state.status === 'ready' ? describeRoute(t, state.route, language) : t(`trips.form.route.${state.status}`);
  const tone = state.status === 'none' ? 'warning' : 'muted';
  return (
    <View aria-live="polite" className="flex-row items-center gap-3 border-t border-border py-3">
      <Icon icon={Route} color={tone} size={20} />
      <Text variant="secondary" tone={tone} className="flex-1">
        {message}
      </Text>
    </View>
  );
}

interface RouteCardProps {
  originField: ReactElement;
  destinationField: ReactElement;
  routeState: RouteState;
  onSwap: () => void;
}

export function RouteCard({ originField, destinationField, routeState, onSwap }: RouteCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="px-4 py-1">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          {originField}
          <View className="pl-8">
            <Divider />
          </View>
          {destinationField}
        </View>
        <IconButton icon={ArrowUpDown} variant="inset" label={t('trips.form.swap')} onPress={onSwap} />
      </View>
      <RouteStatus state={routeState} />
    </Card>
  );
}
