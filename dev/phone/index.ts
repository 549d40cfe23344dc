import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '@/lib/createApp';
import { getDevServerUrl } from './devServer';
import { localPush } from './localPush';
import { SwitchableCodeReader, withSimulationSwitch } from './SimulationControls';
import { switchablePosition } from './switchablePosition';

const App = createApp(require.context('../../mobile/app'), {
  serverUrl: getDevServerUrl(),
  position: switchablePosition,
  CodeReader: SwitchableCodeReader,
  push: localPush,
  tileContexts: [
    require.context('../../mobile/assets/tiles', true, /\.(png|json)$/),
    require.context('./tiles', true, /\.(png|json)$/),
  ],
});

registerRootComponent(withSimulationSwitch(App));
