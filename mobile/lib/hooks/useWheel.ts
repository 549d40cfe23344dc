import type { Point } from '@watchround/core/rules/mercator';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

/** Reports mouse wheel events over a view, with the pointer's offset in it. No effect on phones. */
export function useWheel(
  viewRef: RefObject<View | null>,
  onWheel: (deltaY: number, offset: Point) => void,
): void {
  const reportWheel = useEffectEvent(onWheel);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = viewRef.current as unknown as HTMLElement;
    const handleWheel = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      reportWheel(event.deltaY, { x: event.clientX - left, y: event.clientY - top });
    };
    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => element.removeEventListener('wheel', handleWheel);
  }, [viewRef]);
}
