import {useCallback, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

import {getCalendarDay} from '@/models/calendarDay';
import type {Clock} from '@/ports/clock';

import {useServices} from './useServices';

const MINUTE_MS = 60_000;

function subscribeToClock(clock: Clock, onTick: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick() {
    timer = setTimeout(
      () => {
        scheduleTick();
        onTick();
      },
      MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS),
    );
  }
  scheduleTick();
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns a value derived from the current time. It is checked on each minute and on foreground. */
export function useClockValue<Value extends string | number>(
  deriveValue: (now: Date) => Value,
): Value {
  const {clock} = useServices();
  return useSyncExternalStore(
    useCallback(onTick => subscribeToClock(clock, onTick), [clock]),
    () => deriveValue(clock.getNow()),
  );
}

export function useToday(): string {
  return useClockValue(getCalendarDay);
}
