import { type ReactElement, useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createTouchTracker, type GestureHandlers } from '../state/touch-tracker';

interface TouchSurfaceProps extends ViewProps {
  /** Must keep its identity during a gesture. */
  handlers: GestureHandlers;
  testID: string;
}

/** A view that reports drags and pinches in its own points. */
export function TouchSurface({ handlers, testID, ...viewProps }: TouchSurfaceProps): ReactElement {
  const gesture = useMemo(() => {
    const tracker = createTouchTracker(handlers);
    // The pan only claims the touches from any scroll view around it. Its own events would hide the fingers.
    return Gesture.Pan()
      .withTestId(testID)
      .minDistance(0)
      .runOnJS(true)
      .onTouchesDown(({ changedTouches }) => tracker.addTouches(changedTouches))
      .onTouchesMove(({ changedTouches }) => tracker.moveTouches(changedTouches))
      .onTouchesUp(({ changedTouches }) => tracker.removeTouches(changedTouches))
      .onTouchesCancelled(() => tracker.cancelTouches());
  }, [handlers, testID]);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} testID={testID} {...viewProps} />
    </GestureDetector>
  );
}
