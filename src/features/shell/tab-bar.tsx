import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import Route from 'lucide-react-native/icons/route';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';

/** By route name. */
const TABS = {
  index: { icon: House, labelKey: 'common.tabs.home' },
  trips: { icon: Route, labelKey: 'common.tabs.trips' },
  assistant: { icon: Sparkles, labelKey: 'common.tabs.assistant' },
  history: { icon: List, labelKey: 'common.tabs.history' },
  reports: { icon: ChartNoAxesColumn, labelKey: 'common.tabs.reports' },
  account: { icon: Settings2, labelKey: 'common.tabs.settings' },
} as const;

function TabContent({
  icon,
  label,
  isSelected,
}: {
  icon: LucideIcon;
  label: string;
  isSelected: boolean;
}): ReactElement {
  const tone = isSelected ? 'foreground' : 'muted';
  return (
    <>
      <Icon icon={icon} color={tone} size={24} />
      <Text
        variant="caption"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        className={isSelected ? 'font-semibold' : undefined}
      >
        {label}
      </Text>
    </>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function selectTab({ key, name }: { key: string; name: string }): void {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card px-1"
      style={{ paddingBottom: insets.bottom }}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof typeof TABS];
        const isSelected = index === state.index;
        return (
          <PressableScale
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            className="min-h-17 flex-1 items-center justify-center gap-0.5"
            onPress={() => selectTab(route)}
          >
            {route.name === 'assistant' ? (
              <View className="size-14 items-center justify-center rounded-full bg-accent">
                <Icon icon={icon} color="onAccent" size={26} />
              </View>
            ) : (
              <TabContent icon={icon} label={t(labelKey)} isSelected={isSelected} />
            )}
          </PressableScale>
        );
      })}
    </View>
  );
}
