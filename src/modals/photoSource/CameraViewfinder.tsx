import CameraOff from 'lucide-react-native/icons/camera-off';
import {Image, ScrollView, StyleSheet, View} from 'react-native';

import {AppText} from '@/components/AppText';
import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {useIsAppActive} from '@/hooks/useIsAppActive';
import {useServices} from '@/hooks/useServices';

import type {CameraSession} from './useCameraSession';

interface CameraViewfinderProps {
  session: CameraSession;
  isTorchOn: boolean;
}

/** The live preview. It keeps running under a reviewed capture, so that a retake starts at once. */
export function CameraViewfinder({session, isTorchOn}: CameraViewfinderProps) {
  const {files, views} = useServices();
  const isAppActive = useIsAppActive();
  const {reviewedCapture} = session;
  return (
    <View className="flex-1 overflow-hidden">
      {session.hasFailed ? (
        <ScrollView contentContainerClassName="grow items-center justify-center gap-4 px-8">
          <Icon icon={CameraOff} color="white" size={40} />
          <AppText role="alert" className="text-center text-white">
            The camera is not available. Another app may be using it.
          </AppText>
          <Button
            label="Try again"
            variant="secondary"
            isCompact
            onPress={session.restartCamera}
          />
        </ScrollView>
      ) : (
        <views.CameraView
          isActive={isAppActive}
          isTorchOn={isTorchOn && isAppActive}
          onReady={session.handleReady}
          onError={session.handleError}
        />
      )}
      {reviewedCapture && (
        <View className="absolute inset-0 bg-stage">
          <Image
            alt="The photo you just took"
            source={{uri: files.getFileUri(reviewedCapture.path)}}
            resizeMode="contain"
            accessibilityIgnoresInvertColors
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </View>
  );
}
