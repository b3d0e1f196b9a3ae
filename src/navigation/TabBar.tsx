import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import {Platform, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Touchable} from '@/components/Touchable';
import type {IconComponent} from '@/constant/icons';

import type {TabParams} from './routes';

const TAB_ICONS: Record<keyof TabParams, IconComponent> = {
  Homes: House,
  Search,
  Tasks: CalendarCheck,
  Checklists: ListChecks,
  Settings,
};

// iOS has no trait for "tab", so VoiceOver would read one as plain text.
const TAB_ROLE = Platform.select({ios: 'button', default: 'tab'} as const);

/** As in the system tab bar, labels keep their size and a long press enlarges them. */
export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-surface"
      style={{paddingBottom: insets.bottom}}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;

        function selectTab() {
          // The Homes stack listens for this event and pops to its root on a repeated press.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected) {
            navigation.navigate(route.name);
          }
        }

        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={route.name}
            onPress={selectTab}
            className="h-13 flex-1 items-center justify-center gap-0.5">
            <Icon
              icon={TAB_ICONS[route.name as keyof TabParams]}
              color={isSelected ? 'accent' : 'muted'}
            />
            <AppText
              allowFontScaling={false}
              className={mergeClassNames(
                'text-[11px] font-semibold leading-[14px]',
                isSelected ? 'text-accent' : 'text-muted',
              )}>
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
