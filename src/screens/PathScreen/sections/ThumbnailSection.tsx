import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Icon} from '@/components/Icon';
import {mergeClassNames} from '@/components/mergeClassNames';
import {PhotoImage} from '@/components/PhotoImage';
import {Touchable} from '@/components/Touchable';
import {ZONE_TYPE_ICONS} from '@/constant/icons';
import type {PathStep} from '@/models/path/pathSteps';

interface ThumbnailSectionProps {
  steps: PathStep[];
  /** `steps.length` is the summary. */
  stepIndex: number;
  onSelectStep(index: number): void;
}

export function ThumbnailSection({
  steps,
  stepIndex,
  onSelectStep,
}: ThumbnailSectionProps) {
  function renderThumbnail(index: number, label: string, content: ReactNode) {
    return (
      <Touchable
        key={index}
        aria-label={label}
        accessibilityState={{selected: index === stepIndex}}
        onPress={() => onSelectStep(index)}
        className={mergeClassNames(
          'h-14 max-w-18 flex-1 rounded-card border-2 p-0.5',
          index === stepIndex ? 'border-accent' : 'border-transparent',
        )}>
        <View className="flex-1 items-center justify-center overflow-hidden rounded-control bg-band">
          {content}
        </View>
      </Touchable>
    );
  }

  return (
    <View className="flex-row gap-0.5 px-4 py-2">
      {steps.map(({zone, photo, pin}, index) =>
        renderThumbnail(
          index,
          `Step ${index + 1}: ${zone.name}`,
          <>
            {photo ? (
              <PhotoImage filePath={photo.filePath} />
            ) : (
              <Icon icon={ZONE_TYPE_ICONS[zone.type]} color="muted" />
            )}
            {pin && (
              <View className="rounded-full border-2 border-white bg-ember p-1">
                <Icon icon={MapPin} color="white" size={14} />
              </View>
            )}
          </>,
        ),
      )}
      {renderThumbnail(
        steps.length,
        'Summary',
        <Icon icon={FileText} color="muted" />,
      )}
    </View>
  );
}
