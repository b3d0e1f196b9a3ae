import {useFormState} from 'react-hook-form';

import {AppText} from '@/components/AppText';
import {mergeClassNames} from '@/components/mergeClassNames';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import type {PinSeries} from '../hooks/usePinSeries';

interface EntryStatusProps {
  series: PinSeries;
  hint: string | undefined;
}

/** One line under the fields: the error, else `hint`, else the next step. */
export function EntryStatus({series, hint}: EntryStatusProps) {
  const {errors} = useFormState({control: series.form.control});
  const error = errors.name?.message ?? errors.root?.message;
  const nextStep = series.draft
    ? 'Name it and press Return. Tap again to move it.'
    : 'Tap the next one on the photo, or Done to finish.';
  const text = error ?? hint ?? nextStep;
  useAnnouncement(text);
  return (
    <AppText
      role={error ? 'alert' : undefined}
      numberOfLines={2}
      className={mergeClassNames(
        'px-3 text-caption',
        series.draft ? 'text-muted' : 'font-semibold text-accent',
        hint && 'font-normal text-warning',
        error && 'font-normal text-danger',
      )}>
      {text}
    </AppText>
  );
}
