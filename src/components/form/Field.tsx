import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {mergeClassNames} from '@/components/mergeClassNames';
import {useAnnouncement} from '@/hooks/useAnnouncement';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
  children: ReactNode;
}

/** A labelled control with its error, or else its hint, directly below. */
export function Field({label, hint, error, className, children}: FieldProps) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View className={mergeClassNames('gap-1.5', className)}>
      <AppText className="text-detail font-semibold">{label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" className="text-detail text-danger">
          {error}
        </AppText>
      ) : null}
      {!error && hint ? (
        <AppText className="text-caption text-muted">{hint}</AppText>
      ) : null}
    </View>
  );
}
