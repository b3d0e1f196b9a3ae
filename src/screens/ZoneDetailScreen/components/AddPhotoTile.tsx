import ImagePlus from 'lucide-react-native/icons/image-plus';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {mergeClassNames} from '@/components/mergeClassNames';
import {Touchable} from '@/components/Touchable';

interface AddPhotoTileProps {
  label: string;
  hint?: string;
  className: string;
  onPress(): unknown;
}

export function AddPhotoTile({
  label,
  hint,
  className,
  onPress,
}: AddPhotoTileProps) {
  return (
    <Touchable
      onPress={onPress}
      className={mergeClassNames(
        'items-center justify-center gap-1 rounded-card bg-band p-3',
        className,
      )}>
      <Icon icon={ImagePlus} color="muted" size={28} />
      <AppText className="pt-1 text-center text-detail font-semibold">
        {label}
      </AppText>
      {hint ? (
        <AppText className="text-center text-detail text-muted">{hint}</AppText>
      ) : null}
    </Touchable>
  );
}
