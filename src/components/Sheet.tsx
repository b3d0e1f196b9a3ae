import X from 'lucide-react-native/icons/x';
import {type ReactNode, useEffect} from 'react';
import {Pressable, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useAnnouncement} from '@/hooks/useAnnouncement';

import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {KeyboardSafeView} from './KeyboardSafeView';
import {KeyboardScrollView} from './KeyboardScrollView';

const ENTRY_OFFSET = 48;

export interface SheetProps {
  title: string;
  onDismiss(): unknown;
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to the content, for lists. */
  isFullHeight?: boolean;
  children?: ReactNode;
}

/** The frame of a bottom sheet shown with `usePresentSheet`. */
export function Sheet({
  title,
  onDismiss,
  footer,
  isFullHeight,
  children,
}: SheetProps) {
  useAnnouncement(title);
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  useEffect(() => offset.set(withTiming(0, {duration: 180})), [offset]);

  return (
    <KeyboardSafeView bottomInset={insets.bottom}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onDismiss()}
        className="absolute inset-0 bg-scrim"
      />
      <View
        className="flex-1 justify-end"
        pointerEvents="box-none"
        style={{paddingTop: insets.top + 16}}>
        <Animated.View
          style={[{flexShrink: 1, flexGrow: isFullHeight ? 1 : 0}, entryStyle]}>
          <View
            role="dialog"
            collapsable={false}
            aria-label={title}
            onAccessibilityEscape={() => onDismiss()}
            className="shrink grow rounded-t-sheet bg-raised"
            style={{paddingBottom: insets.bottom}}>
            <View className="flex-row items-start pb-1 pl-5 pr-2 pt-3">
              <AppText
                role="heading"
                aria-level={2}
                numberOfLines={3}
                className="my-2 flex-1 text-title font-bold">
                {title}
              </AppText>
              <IconButton
                label="Close"
                icon={X}
                color="muted"
                onPress={onDismiss}
              />
            </View>
            {isFullHeight ? (
              <View className="flex-1">{children}</View>
            ) : (
              <KeyboardScrollView
                alwaysBounceVertical={false}

                contentContainerClassName="pb-3">
                {children}
              </KeyboardScrollView>
            )}
            {footer ? (
              <View className="gap-2 px-5 pb-3 pt-2">{footer}</View>
            ) : null}
          </View>
        </Animated.View>
      </View>
    </KeyboardSafeView>
  );
}
