import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';

interface PhotoStepperProps {
  photoIndex: number;
  photoCount: number;
  onStep(step: number): void;
}

export function PhotoStepper({
  photoIndex,
  photoCount,
  onStep,
}: PhotoStepperProps) {
  return (
    <View className="flex-row items-center">
      <IconButton
        label="Previous photo"
        icon={ChevronLeft}
        disabled={photoIndex === 0}
        onPress={() => onStep(-1)}
      />
      <AppText className="text-detail font-semibold">
        {`${photoIndex + 1} of ${photoCount}`}
      </AppText>
      <IconButton
        label="Next photo"
        icon={ChevronRight}
        disabled={photoIndex === photoCount - 1}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
