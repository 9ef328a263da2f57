import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TamaguiProvider } from 'tamagui';

import { fontFiles } from '../../theme/fontFiles';
import { palettes } from '../../theme/palettes';
import { tamaguiConfig } from '../../theme/tamaguiConfig';

/** Provides the system's light or dark theme, once the fonts have loaded or failed to. */
export function ThemedRoot({ children }: { children: ReactNode }): ReactElement | null {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  if (!areFontsLoaded && !fontError) return null;

  const { background } = palettes[themeName];
  const navigationTheme = themeName === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
        <ThemeProvider value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background } }}>
          <StatusBar style="auto" />
          {children}
        </ThemeProvider>
      </TamaguiProvider>
    </GestureHandlerRootView>
  );
}
