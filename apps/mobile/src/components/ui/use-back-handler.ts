import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Gives Android's back button to `onBack` while `isEnabled`. The handler that was enabled last receives the press. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
