import {AppText} from '@/components/AppText';
import {Touchable} from '@/components/Touchable';

interface PlaceOnPhotoButtonProps {
  verb: 'Pin' | 'Mark';
  targetName: string;
  onPress(): unknown;
}

/** Its label has two lines, which leaves the row's width to the name. */
export function PlaceOnPhotoButton({
  verb,
  targetName,
  onPress,
}: PlaceOnPhotoButtonProps) {
  return (
    <Touchable
      aria-label={`${verb} on photo: ${targetName}`}
      onPress={onPress}
      className="my-1 ml-1 mr-2 min-h-11 justify-center rounded-control bg-tint px-2.5 py-1">
      <AppText className="text-center text-caption font-semibold text-accent">{`${verb} on\nphoto`}</AppText>
    </Touchable>
  );
}
