import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';
import { PageAlert, Toast } from './src/components/ui/Overlays';
import { RootStack } from './src/navigation/RootStack';
import { pushChannel as platformChannel } from './src/notifications/push-channel';
import type { PushChannel } from './src/notifications/types';
import { openStore, startRuntime } from './src/runtime';
import type { AppStore } from './src/store/store';
import { FONTS } from './src/theme/fonts';
import { useTheme } from './src/theme/theme';

export default function App({ pushChannel = platformChannel }: { pushChannel?: PushChannel }) {
  const theme = useTheme();
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [store, setStore] = useState<AppStore>();
  useEffect(() => void openStore().then(setStore), []);
  useEffect(() => store && startRuntime(store, pushChannel), [store, pushChannel]);
  if (!store || !(fontsLoaded || fontError)) return null;

  const paper = theme.isDark ? MD3DarkTheme : MD3LightTheme;
  return (
    <Provider store={store}>
      <PaperProvider theme={{ ...paper, colors: { ...paper.colors, primary: theme.accent } }}>
        <StatusBar style="light" />
        <RootStack />
        <Toast />
        <PageAlert />
      </PaperProvider>
    </Provider>
  );
}
