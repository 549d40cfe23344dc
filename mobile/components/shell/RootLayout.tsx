import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ModalLayerProvider } from '@/components/ui/ModalLayer';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { usePalette } from '@/constants/theme';
import { queryClient } from '@/lib/api/cache';
import { useStage } from '@/lib/services/lifecycle';
import { NativeProviders } from './NativeProviders';

const fontFiles = {
  Poppins_400Regular,
  Poppins_600SemiBold,
  Poppins_700Bold,
  ...MaterialIcons.font,
};

export function RootLayout() {
  const stage = useStage();
  const palette = usePalette();
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  if (stage === 'loading' || !(areFontsLoaded || fontError)) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <NativeProviders>
        <StatusBar style={stage === 'member' ? 'light' : 'auto'} />
        <ModalLayerProvider>
          <Stack
            screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}
          >
            <Stack.Protected guard={stage === 'member'}>
              <Stack.Screen name="(member)" />
            </Stack.Protected>
            <Stack.Protected guard={stage === 'noCompany'}>
              <Stack.Screen name="welcome" />
            </Stack.Protected>
            <Stack.Protected guard={stage === 'signedOut'}>
              <Stack.Screen name="sign-in" />
            </Stack.Protected>
          </Stack>
          <OverlayHost />
        </ModalLayerProvider>
      </NativeProviders>
    </QueryClientProvider>
  );
}
