import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { DeviceSettingsProvider } from '@/contexts/DeviceSettingsContext';
import { type Services, ServicesContext } from '@/contexts/ServicesContext';
import { ToastProvider } from '@/contexts/ToastContext';
import type { Gateways } from '@/gateways/Gateways';
import { createQueryClient } from '@/hooks/sync/createQueryClient';

import { createServices } from './createServices';
import { RootErrorBoundary } from './RootErrorBoundary';
import { TournamentApp } from './TournamentApp';

const FONTS = {
  Barlow_500Medium,
  Barlow_600SemiBold,
  Barlow_700Bold,
  BarlowCondensed_700Bold,
  ...Ionicons.font,
};

void preventAutoHideAsync();

interface AppProps {
  apiUrl: string;
  gateways: Gateways;
}

export function App(props: AppProps) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DeviceSettingsProvider>
        <RootErrorBoundary>
          <Startup {...props} />
        </RootErrorBoundary>
      </DeviceSettingsProvider>
    </SafeAreaProvider>
  );
}

/** The splash screen stays until the fonts and the stored state are loaded. */
function Startup({ apiUrl, gateways }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const [services, setServices] = useState<Services>();
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    Promise.all([createServices(apiUrl, gateways), loadFonts(FONTS)]).then(
      ([createdServices]) => setServices(createdServices),
      setError,
    );
  }, [apiUrl, gateways]);

  useEffect(() => {
    if (services) hideSplashScreen();
  }, [services]);

  if (error) throw error;
  if (!services) return null;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ToastProvider>
          <TournamentApp />
        </ToastProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
