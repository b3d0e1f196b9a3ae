import {useNavigation} from '@react-navigation/native';
import {useQueryErrorResetBoundary} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';

import {Button} from '@/components/Button';
import {FailureView} from '@/components/FailureView';

function ScreenFailure({error, resetErrorBoundary}: FallbackProps) {
  const navigation = useNavigation();
  return (
    <FailureView
      title="Something went wrong"
      error={error}
      onRetry={resetErrorBoundary}>
      {navigation.canGoBack() && (
        <Button
          label="Go back"
          variant="secondary"
          onPress={navigation.goBack}
        />
      )}
    </FailureView>
  );
}

export function ScreenErrorBoundary({children}: {children: ReactNode}) {
  const {reset} = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary FallbackComponent={ScreenFailure} onReset={reset}>
      {children}
    </ErrorBoundary>
  );
}
