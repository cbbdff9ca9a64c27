import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/ui';

import { MessageScreen } from './components/message-screen';

/** Shown when a screen fails to render, as it does when one of its queries throws. */
export function RouteErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <MessageScreen>
      <ErrorState onRetry={retry} />
    </MessageScreen>
  );
}
