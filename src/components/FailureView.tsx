import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {getErrorMessage, UserFacingError} from '@/models/errors';

import {AppText} from './AppText';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface FailureViewProps {
  title: string;
  error: unknown;
  onRetry(): unknown;
  /** Further ways to recover. */
  children?: ReactNode;
}

export function FailureView({
  title,
  error,
  onRetry,
  children,
}: FailureViewProps) {
  const insets = useSafeAreaInsets();
  const isExplained = error instanceof UserFacingError;
  return (
    <ScrollView
      className="flex-1 bg-surface"
      contentContainerStyle={{
        flexGrow: 1,
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
      }}>
      <EmptyState
        icon={TriangleAlert}
        title={title}
        message={
          isExplained
            ? error.message
            : 'Your saved records have not been changed.'
        }>
        <Button label="Try again" onPress={onRetry} />
        {children}
        {!isExplained && (
          <AppText
            selectable
            className="pt-2 text-center text-caption text-muted">
            Details: {getErrorMessage(error)}
          </AppText>
        )}
      </EmptyState>
    </ScrollView>
  );
}
