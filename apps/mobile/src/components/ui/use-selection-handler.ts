import { useServices } from '@/services/services-context';

/** Returns `onChange` with the selection haptic that accompanies every discrete change. */
export function useSelectionHandler<Value>(onChange: (value: Value) => void): (value: Value) => void {
  const { device } = useServices();
  return (value) => {
    device.playHaptic('selection');
    onChange(value);
  };
}
