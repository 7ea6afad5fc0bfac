import { PublicSans_400Regular } from '@expo-google-fonts/public-sans/400Regular';
import { PublicSans_600SemiBold } from '@expo-google-fonts/public-sans/600SemiBold';
import { PublicSans_700Bold } from '@expo-google-fonts/public-sans/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { Page } from '../components/ui/Page';
import '../global.css';
import { StoresContext, useSession } from '../hooks/useStores';
import { LanguageContext } from '../hooks/useWords';
import type { Stores } from '../stores/create-stores';
import { SignedOut } from './auth/SignedOut';
import { Splash, StartingScreen } from './auth/StartingScreen';
import { SignedIn } from './SignedIn';

/** Signing in happens outside the navigator, so that a deep link is still there afterwards. */
function Gate(): ReactNode {
  const [fontsLoaded, fontError] = useFonts({
    PublicSans_400Regular,
    PublicSans_600SemiBold,
    PublicSans_700Bold,
  });
  const { restored, token, me } = useSession((state) => state);
  if (!restored || !(fontsLoaded || fontError)) return <Splash />;
  if (!token) return <SignedOut />;
  return me ? <SignedIn me={me} /> : <StartingScreen />;
}

export function createApp(stores: Stores): ComponentType {
  return function App(): ReactNode {
    const language = useStore(stores.preferences, (state) => state.language);
    return (
      <StoresContext value={stores}>
        <LanguageContext value={language}>
          <QueryClientProvider client={stores.queries}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <StatusBar style="light" />
                <Page>
                  <ErrorBoundary>
                    <Gate />
                  </ErrorBoundary>
                </Page>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </QueryClientProvider>
        </LanguageContext>
      </StoresContext>
    );
  };
}
