import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {Fragment, useRef} from 'react';
import {ScrollView, View} from 'react-native';

import {useReturnToLevel} from '@/hooks/useReturnToLevel';
import type {Breadcrumb} from '@/models/breadcrumb';

import {AppText} from './AppText';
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
  const zoneIds = zones.map(zone => zone.id);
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
        {[home, ...zones].map((level, depth) => (
          <Fragment key={level.id}>
            {depth > 0 && (
              <Icon icon={ChevronRight} color="outline" size={14} />
            )}
            {level.id === currentZoneId ? (
              <AppText
                numberOfLines={1}
                className="max-w-36 px-1 text-detail text-muted">
                {level.name}
              </AppText>
            ) : (
              <Touchable
                onPress={() => returnToLevel(home.id, zoneIds.slice(0, depth))}
                className="min-h-11 min-w-11 max-w-40 justify-center px-1">
                <AppText
                  numberOfLines={1}
                  className="text-detail font-medium text-accent">
                  {level.name}
                </AppText>
              </Touchable>
            )}
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}
