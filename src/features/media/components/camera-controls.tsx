import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { cx } from 'tailwind-variants';
import { IconButton } from '@/components/ui/icon-button';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { useThemeColor } from '@/theme/use-theme-colors';

interface CameraControlsProps {
  hint: string;
  isReady: boolean;
  isBusy: boolean;
  isTorchOn: boolean;
  onToggleTorch: () => void;
  onTakePhoto: () => void;
  onOpenGallery: () => void;
}

export function CameraControls({ hint, isReady, isBusy, isTorchOn, ...handlers }: CameraControlsProps): ReactElement {
  const { t } = useTranslation();
  const spinnerColor = useThemeColor('background');
  return (
    <View className="gap-4">
      <Text tone="muted" className="text-center">
        {hint}
      </Text>
      <View className="flex-row items-center justify-around">
        <IconButton
          size="large"
          icon={Images}
          label={t('media.chooseFromGallery')}
          disabled={isBusy}
          onPress={handlers.onOpenGallery}
        />
        <PressableScale
          aria-label={t('media.takePhoto')}
          aria-busy={isBusy}
          disabled={!isReady || isBusy}
          className={cx('size-20 rounded-full border-4 border-foreground p-1', !isReady && 'opacity-40')}
          onPress={handlers.onTakePhoto}
        >
          <View className="flex-1 items-center justify-center rounded-full bg-foreground">
            {isBusy && <ActivityIndicator color={spinnerColor} />}
          </View>
        </PressableScale>
        <IconButton
          size="large"
          role="switch"
          aria-checked={isTorchOn}
          variant={isTorchOn ? 'primary' : 'surface'}
          icon={isTorchOn ? Flashlight : FlashlightOff}
          label={t('media.torch')}
          onPress={handlers.onToggleTorch}
        />
      </View>
    </View>
  );
}
