// On iOS a `Modal` is a presented view controller. UIKit refuses to present a second sibling, and
// can leave a parent on screen when it closes together with its child. So layers are plain views.
import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { ModalLayerProps } from './ModalLayer';

/** By id, in the order of opening. */
type Layers = ReadonlyMap<string, ModalLayerProps>;

const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>>>(() => {
  throw new Error('ModalLayer must be inside a ModalLayerProvider');
});

/** Renders the layers of its descendants, which therefore see only the contexts above this provider. */
export function ModalLayerProvider({ children }: PropsWithChildren) {
  const [layers, setLayers] = useState<Layers>(new Map());
  return (
    <SetLayersContext value={setLayers}>
      {children}
      {[...layers].map(([id, layer], index) => (
        <View
          key={id}
          aria-label={layer.label}
          accessibilityViewIsModal={index === layers.size - 1}
          onAccessibilityEscape={layer.onRequestClose}
          style={StyleSheet.absoluteFill}
        >
          {layer.children}
        </View>
      ))}
    </SetLayersContext>
  );
}

export function ModalLayer(props: ModalLayerProps) {
  const id = useId();
  const setLayers = useContext(SetLayersContext);
  useLayoutEffect(
    () => setLayers((layers) => new Map(layers).set(id, props)),
    [id, props, setLayers],
  );
  useLayoutEffect(() => {
    // Otherwise an input beneath the layer would keep the focus.
    Keyboard.dismiss();
    return () => setLayers((layers) => new Map([...layers].filter(([layerId]) => layerId !== id)));
  }, [id, setLayers]);
  return null;
}
