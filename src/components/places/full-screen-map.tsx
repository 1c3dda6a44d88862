import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '@/theme/layout';
import { IconButton } from '../ui/icon-button';
import { useTopInset } from '../ui/use-screen-insets';
import { ThemedMap } from './themed-map';

/** The height, in dp, of the panel's rounded edge over the map. */
const PANEL_OVERLAP = 28;

interface FullScreenMapProps extends ComponentProps<typeof ThemedMap> {
  onClose: () => void;
  /** The content of the panel below the map. */
  children: ReactNode;
}

/** A modal, not a sheet: a sheet's drag would take the map's pan gesture. */
export function FullScreenMap({ onClose, children, ...mapProps }: FullScreenMapProps): ReactElement {
  const { t } = useTranslation();
  const topInset = useTopInset();
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  return (
    <Modal animationType="slide" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <View className="flex-1 bg-background">
        <View className="flex-1" style={{ marginBottom: -PANEL_OVERLAP }}>
          <ThemedMap {...mapProps} isInteractive topInset={topInset} bottomInset={PANEL_OVERLAP} />
        </View>
        <View className="absolute left-5" style={{ top: topInset }}>
          <IconButton icon={X} label={t('common.close')} className="border border-border" onPress={onClose} />
        </View>
        <View className="rounded-t-sheet bg-card px-5" style={{ paddingBottom }}>
          {children}
        </View>
      </View>
    </Modal>
  );
}
