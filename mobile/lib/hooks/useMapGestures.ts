import type { Point } from '@watchround/core/rules/mercator';
import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

const TAP_TOLERANCE_PIXELS = 8;

interface MapGestureHandlers {
  /** The map point at pixel `from` moved to pixel `to`, and the zoom changed by `zoomDelta`. */
  onTransform(from: Point, to: Point, zoomDelta: number): void;
  onTap(pixel: Point): void;
}

function measureTouches({ nativeEvent }: GestureResponderEvent, origin: Point) {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    touchCount: nativeEvent.touches.length,
    centre: {
      x: (first.pageX + second.pageX) / 2 - origin.x,
      y: (first.pageY + second.pageY) / 2 - origin.y,
    },
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Responder props for drag, pinch and tap. The view's children must not receive pointer events. */
export function useMapGestures({
  onTransform,
  onTap,
}: MapGestureHandlers): GestureResponderHandlers {
  const gesture = useRef({
    origin: { x: 0, y: 0 },
    distance: 0,
    touchCount: 0,
    centre: { x: 0, y: 0 },
    spread: 0,
  });

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      const { pageX, pageY, locationX, locationY } = event.nativeEvent;
      const origin = { x: pageX - locationX, y: pageY - locationY };
      gesture.current = { origin, distance: 0, ...measureTouches(event, origin) };
      // Blocks a parent ScrollView on Android.
      return true;
    },
    onResponderMove(event) {
      const previous = gesture.current;
      const next = measureTouches(event, previous.origin);
      const step = Math.hypot(next.centre.x - previous.centre.x, next.centre.y - previous.centre.y);
      gesture.current = { ...previous, ...next, distance: previous.distance + step + next.spread };
      if (next.touchCount !== previous.touchCount) return;
      onTransform(
        previous.centre,
        next.centre,
        previous.spread && next.spread ? Math.log2(next.spread / previous.spread) : 0,
      );
    },
    onResponderRelease() {
      if (gesture.current.distance < TAP_TOLERANCE_PIXELS) onTap(gesture.current.centre);
    },
  };
}
