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

/** A labelled control. Its error is beside the label, where the keyboard and footer cannot hide it. */
export function Field({label, hint, error, className, children}: FieldProps) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View className={mergeClassNames('gap-1.5', className)}>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText className="shrink text-detail font-semibold">{label}</AppText>
        {error ? (
          <AppText role="alert" className="shrink text-detail text-danger">
            {error}
          </AppText>
        ) : null}
      </View>
      {children}
      {!error && hint ? (
        <AppText className="text-caption text-muted">{hint}</AppText>
      ) : null}
    </View>
  );
}
