import { Stack } from 'expo-router';

import { AccountDeletedSheet } from '@/components/account/AccountDeletedSheet';
import { TopicPreviewFrame } from '@/components/topicPreview/TopicPreviewFrame';
import { RunningTourRefresh } from '@/components/tourRun/RunningTourRefresh';
import { ToastHost } from '@/components/ui/ToastHost';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useStackOptions } from '@/hooks/useStackOptions';

import { TopicsProvider } from './TopicsProvider';
import { WelcomeGate } from './WelcomeGate';

export function RootLayout() {
  const screenOptions = useStackOptions();
  useAppLifecycle();
  return (
    <TopicsProvider>
      <TopicPreviewFrame>
        <Stack
          screenOptions={screenOptions}
          screenLayout={({ route, children }) => (
            <WelcomeGate routeName={route.name}>{children}</WelcomeGate>
          )}
        />
      </TopicPreviewFrame>
      <RunningTourRefresh />
      <AccountDeletedSheet />
      <ToastHost />
    </TopicsProvider>
  );
}
