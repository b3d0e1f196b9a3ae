import {memo} from 'react';
import {View} from 'react-native';

import {TOUCH_RADIUS} from '@/models/photoEditor/markDrag';
import type {MarkShape} from '@/models/photoEditor/marks';

import {PinDot, RegionOutline} from './MarkGlyphs';
import {formatPercent, getPositionStyle} from './markPosition';

interface MarkViewProps {
  shape: MarkShape;
  name: string;
  isActive: boolean;
  isHidden: boolean;
  hasHandles: boolean;
  /** For VoiceOver. The canvas resolves ordinary taps, because touch targets overlap. */
  onSelect?(markId: string): void;
}

/** A pin or region, positioned in percent so that it follows the photo without rendering. */
export const MarkView = memo(function MarkView({
  shape: {id, type, bounds},
  name,
  isActive,
  isHidden,
  hasHandles,
  onSelect,
}: MarkViewProps) {
  const buttonProps = {
    accessible: true,
    role: 'button',
    'aria-label': name,
    onAccessibilityTap: () => onSelect?.(id),
  } as const;
  const opacity = isHidden ? 0 : 1;
  if (type === 'pin') {
    return (
      <View
        {...buttonProps}
        className="h-11 w-11 items-center justify-center rounded-full"
        style={[
          getPositionStyle(bounds, {x: -TOUCH_RADIUS, y: -TOUCH_RADIUS}),
          {opacity},
        ]}>
        <PinDot isActive={isActive} />
      </View>
    );
  }
  return (
    <View
      {...(hasHandles && buttonProps)}
      style={[
        getPositionStyle(bounds, {x: 0, y: 0}),
        {
          width: formatPercent(bounds.w),
          height: formatPercent(bounds.h),
          opacity,
        },
      ]}>
      <RegionOutline isActive={isActive} hasHandles={hasHandles} />
    </View>
  );
});
