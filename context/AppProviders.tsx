import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import type { Services } from '@/services/createServices';

import { LanguageProvider } from './LanguageContext';
import { ServicesContext } from './ServicesContext';
import { ThemeProvider } from './ThemeContext';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const themePreference = useStore(services.preferencesStore, ({ theme }) => theme);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <I18nextProvider i18n={services.i18n}>
          <ThemeProvider preference={themePreference}>
            <GestureHandlerRootView style={styles.root}>
              <KeyboardProvider>
                <LanguageProvider>{children}</LanguageProvider>
              </KeyboardProvider>
            </GestureHandlerRootView>
          </ThemeProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
