import {useAtom} from 'jotai';
import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {toastAtom} from '@/atoms/overlays';
import {useAnnouncement} from '@/hooks/useAnnouncement';

import {AppText} from './AppText';
import {mergeClassNames} from './mergeClassNames';

const DURATIONS_MS = {info: 3000, danger: 7000};

/** Toasts appear at the top, where the keyboard cannot cover them. */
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

  if (!toast) {
    return null;
  }
  return (
    <View
      role="alert"
      pointerEvents="none"
      className={mergeClassNames(
        'absolute inset-x-3 rounded-card border border-outline px-4 py-3',
        toast.tone === 'danger' ? 'bg-alarm' : 'bg-chip',
      )}
      style={{top: insets.top + 6}}>
      <AppText className="text-detail font-medium text-white">
        {toast.text}
      </AppText>
    </View>
  );
}
