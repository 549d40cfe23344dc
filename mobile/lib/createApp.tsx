import NetInfo from '@react-native-community/netinfo';
import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ComponentType } from 'react';
import { services, type AppServices } from './appServices';
import { startCrashReports } from './services/crashReports';
import { startLifecycle } from './services/lifecycle';
import { recordBackgroundFixes } from './services/tracking';

export function createApp(
  routes: ComponentProps<typeof ExpoRoot>['context'],
  given: AppServices,
): ComponentType {
  Object.assign(services, given);
  // Its reachability check calls a third party, and only our own server's answers matter.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  startCrashReports();

  const restored = startLifecycle();
  services.position.background?.onFixes((fixes) =>
    restored.then(() => recordBackgroundFixes(fixes)),
  );

  return function App() {
    return <ExpoRoot context={routes} />;
  };
}
