import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetIds = create<symbol[]>(() => []);

/** Tells `SheetHost` that a sheet covers the screens while `isOpen`. */
export function useSheetRegistration(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    const sheetId = Symbol();
    useOpenSheetIds.setState((sheetIds) => [...sheetIds, sheetId], true);
    return () => useOpenSheetIds.setState((sheetIds) => sheetIds.filter((id) => id !== sheetId), true);
  }, [isOpen]);
}

/**
 * Draws every sheet over `children`, and hides `children` from screen readers while one is open. The sheet's own
 * `aria-modal` hides only its siblings on iOS and nothing on Android.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOpenSheetIds((sheetIds) => sheetIds.length > 0);
  return (
    <BottomSheetModalProvider>
      {/* A view that is flattened only while uncovered would move the native screens to another parent. */}
      <View
        collapsable={false}
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
