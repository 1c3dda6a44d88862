import { type PropsWithChildren, type ReactElement, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

// A sheet is an ordinary view above the screens, so a screen reader would also reach whatever it covers.

/** The ids of the sheets on screen, the topmost last. */
const useLayerStore = create<{ layerIds: string[] }>(() => ({ layerIds: [] }));

/** The container of one sheet. */
export function SheetLayer({ children }: PropsWithChildren): ReactElement {
  const layerId = useId();
  const isTopmost = useLayerStore(({ layerIds }) => layerIds.at(-1) === layerId);

  useEffect(() => {
    useLayerStore.setState(({ layerIds }) => ({ layerIds: [...layerIds, layerId] }));
    return () => useLayerStore.setState(({ layerIds }) => ({ layerIds: layerIds.filter((id) => id !== layerId) }));
  }, [layerId]);

  return (
    <View
      collapsable={false}
      accessibilityViewIsModal={isTopmost}
      importantForAccessibility={isTopmost ? 'auto' : 'no-hide-descendants'}
      style={styles.sheetLayer}
    >
      {children}
    </View>
  );
}

/** The container of the screens. Android has no `accessibilityViewIsModal`, so it hides them while a sheet shows. */
export function ScreenLayer({ children }: PropsWithChildren): ReactElement {
  const isCovered = useLayerStore(({ layerIds }) => layerIds.length > 0);
  return (
    <View collapsable={false} importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'} className="flex-1">
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheetLayer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
});
