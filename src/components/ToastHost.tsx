import {useAtom} from 'jotai';
import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {toastAtom} from '@/atoms/overlays';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import {AppText} from './AppText';
import {KeyboardSafeView} from './KeyboardSafeView';
import {mergeClassNames} from './mergeClassNames';

const DURATIONS_MS = {info: 3000, danger: 7000};

/** Clears a screen's footer and the tab bar. */
const BOTTOM_CLEARANCE = 146;

export function ToastHost() {
  const [toast, setToast] = useAtom(toastAtom);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.text);
  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
      return () => clearTimeout(timer);
    }
  }, [toast, setToast]);

  return (
    <View pointerEvents="none" className="absolute inset-0">
      <KeyboardSafeView bottomInset={insets.bottom}>
        <View
          className="flex-1 items-center justify-end px-5"
          style={{paddingBottom: insets.bottom + BOTTOM_CLEARANCE}}>
          {toast && (
            <View
              role="alert"
              className={mergeClassNames(
                'max-w-full rounded-card border border-outline px-4 py-3',
                toast.tone === 'danger' ? 'bg-alarm' : 'bg-chip',
              )}>
              <AppText className="text-detail font-medium text-white">
                {toast.text}
              </AppText>
            </View>
          )}
        </View>
      </KeyboardSafeView>
    </View>
  );
}
