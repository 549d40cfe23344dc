import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ctx } from 'expo-router/_ctx';
import { CameraCodeReader } from '@/components/device/CameraCodeReader';
import { createApp } from '@/lib/createApp';
import { devicePosition } from '@/lib/services/devicePosition';
import { builtInServerUrl } from '@/lib/services/serverUrl';
import { registerServiceWorker } from '@/lib/services/serviceWorker';
import { pushTransport } from './transports/push';

registerServiceWorker();
registerRootComponent(
  createApp(ctx, {
    serverUrl: builtInServerUrl(),
    position: devicePosition,
    CodeReader: CameraCodeReader,
    push: pushTransport,
    tileContexts: [require.context('./assets/tiles', true, /\.(png|json)$/)],
  }),
);
