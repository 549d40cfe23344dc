import { Stack } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { AlarmBanners, AlarmOverlay } from '@/components/alarms/AlarmBanners';
import { SosButton } from '@/components/alarms/SosButton';
import { SosCountdown, useVolumeKeySos } from '@/components/alarms/VolumeKeySos';
import { CallHost } from '@/components/calls/CallHost';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Column } from '@/components/ui/Layout';
import { ModalLayerProvider } from '@/components/ui/ModalLayer';
import { OverlayContext } from '@/components/ui/OverlayHost';
import { QueryView } from '@/components/ui/QueryView';
import { ShellContext } from '@/components/ui/ScreenHeader';
import { useDutySync } from '@/lib/hooks/useDutySync';
import { useIsDesktop } from '@/lib/hooks/useIsDesktop';
import { ProfileContext } from '@/lib/hooks/useMe';
import { useNotices } from '@/lib/hooks/useNotices';
import { useOfflinePrefetch } from '@/lib/hooks/useOfflinePrefetch';
import { useProfile } from '@/lib/hooks/useProfile';
import { usePush } from '@/lib/hooks/usePush';
import { useSiren } from '@/lib/hooks/useRingingAlarms';
import { useOfflineRoundReminder } from '@/lib/hooks/useRounds';
import { SectionGate } from './RoleGate';
import { Sidebar } from './Sidebar';

const shell = {
  actions: <SosButton />,
  banners: (
    <>
      <AlarmBanners />
      <SyncBanner />
    </>
  ),
};
const dialogOverlay = (
  <>
    <AlarmOverlay />
    <SosCountdown />
  </>
);

/** Hooks that run on every screen. A separate component, so that their updates render nothing else. */
function BackgroundHooks() {
  useNotices();
  useDutySync();
  useOfflinePrefetch();
  useOfflineRoundReminder();
  usePush();
  useSiren();
  useVolumeKeySos();
  return null;
}

export function MemberLayout() {
  const profile = useProfile();
  const isDesktop = useIsDesktop();
  if (!profile.data)
    return (
      <Column grow centered>
        <QueryView query={profile}>{() => null}</QueryView>
      </Column>
    );
  return (
    <ProfileContext value={profile.data}>
      <BackgroundHooks />
      <OverlayContext value={dialogOverlay}>
        <ModalLayerProvider>
          <ShellContext value={shell}>
            <View style={styles.columns}>
              {isDesktop && <Sidebar />}
              <Column gap="none" grow role="main">
                <Stack
                  screenOptions={{ headerShown: false }}
                  screenLayout={({ route, children }) => (
                    <SectionGate routeName={route.name}>{children}</SectionGate>
                  )}
                />
              </Column>
            </View>
          </ShellContext>
          <CallHost />
          <SosCountdown />
        </ModalLayerProvider>
      </OverlayContext>
    </ProfileContext>
  );
}

const styles = StyleSheet.create({ columns: { flex: 1, flexDirection: 'row' } });
