import {Image, type ImageProps, StyleSheet} from 'react-native';

import {resolveMediaPath} from '@/features/storage/mediaFiles';
import {useServices} from '@/hooks/useServices';

interface PhotoImageProps extends Omit<ImageProps, 'source'> {
  /** Relative to the data directory. */
  filePath: string;
}

/** A stored photo that fills its parent. */
export function PhotoImage({filePath, ...props}: PhotoImageProps) {
  const {files} = useServices();
  const uri = files.getFileUri(resolveMediaPath(files, filePath));
  return (
    <Image
      source={{uri}}
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
