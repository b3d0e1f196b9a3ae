import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useRef} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';

import {useReturnToLevel} from '@/hooks/useReturnToLevel';
import type {Breadcrumb} from '@/models/breadcrumb';

import {AppText, MAX_TEXT_SCALE} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface BreadcrumbTrailProps {
  breadcrumb: Breadcrumb;
  /** The zone that the screen shows. It is the only level that is not a button. */
  currentZoneId?: string;
}

/** One line with its own gutter. A trail that overflows scrolls, and starts at its deepest level. */
export function BreadcrumbTrail({
  breadcrumb: {home, zones},
  currentZoneId,
}: BreadcrumbTrailProps) {
  const scrollView = useRef<ScrollView>(null);
  const returnToLevel = useReturnToLevel();
  const {fontScale} = useWindowDimensions();
  const zoneIds = zones.map(zone => zone.id);
  // A deep trail truncates its names sooner, so that more levels are visible.
  const nameStyle = {
    maxWidth:
      (zones.length > 2 ? 112 : 208) * Math.min(fontScale, MAX_TEXT_SCALE),
  };
  return (
    <View role="navigation" aria-label="Breadcrumb">
      <ScrollView
        ref={scrollView}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() =>
          scrollView.current?.scrollToEnd({animated: false})
        }
        contentContainerClassName="items-center px-4">
        {[home, ...zones].map((level, depth) =>
          level.id === currentZoneId ? (
            <AppText
              key={level.id}
              numberOfLines={1}
              style={nameStyle}
              className="text-detail pl-1 text-muted">
              {level.name}
            </AppText>
          ) : (
            <Touchable
              key={level.id}
              onPress={() => returnToLevel(home.id, zoneIds.slice(0, depth))}
              className="min-h-11 min-w-11 flex-row items-center gap-1 pl-1">
              <AppText
                numberOfLines={1}
                style={nameStyle}
                className="text-detail font-medium text-accent">
                {level.name}
              </AppText>
              {depth < zones.length && (
                <Icon icon={ChevronRight} color="outline" size={14} />
              )}
            </Touchable>
          ),
        )}
      </ScrollView>
    </View>
  );
}
