import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import {type ReactNode, useContext} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {KeyboardSafeView} from './KeyboardSafeView';
import {KeyboardScrollView} from './KeyboardScrollView';

/** As in the system's navigation bar, the title grows less than other text, so that it fits. */
const MAX_TITLE_SCALE = 1.4;

export interface ScreenProps {
  title: string;
  /** `none` is for the root screen of a tab. */
  exitButton?: 'back' | 'close' | 'none';
  headerActions?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list or fills the screen. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function Screen({
  title,
  exitButton = 'back',
  headerActions,
  footer,
  isScrollable = true,
  children,
}: ScreenProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    <KeyboardSafeView bottomInset={bottomInset}>
      <View
        className="flex-1 bg-surface"
        style={{paddingTop: insets.top, paddingBottom: bottomInset}}>
        <View className="min-h-14 flex-row items-center px-2">
          {exitButton === 'back' && (
            <IconButton
              label="Go back"
              icon={ArrowLeft}
              onPress={navigation.goBack}
            />
          )}
          <View
            className={exitButton === 'back' ? 'flex-1 px-1' : 'flex-1 px-3'}>
            {title ? (
              <AppText
                role="heading"
                aria-level={1}
                maxFontSizeMultiplier={MAX_TITLE_SCALE}
                testID="screen-title"
                numberOfLines={1}
                className="text-title font-bold">
                {title}
              </AppText>
            ) : null}
          </View>
          {headerActions}
          {exitButton === 'close' && (
            <IconButton label="Close" icon={X} onPress={navigation.goBack} />
          )}
        </View>
        {isScrollable ? (
          <KeyboardScrollView
            className="flex-1"
            contentContainerClassName="grow pb-6">
            {children}
          </KeyboardScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? (
          <View className="gap-2 border-t border-line px-5 py-3">{footer}</View>
        ) : null}
      </View>
    </KeyboardSafeView>
  );
}
