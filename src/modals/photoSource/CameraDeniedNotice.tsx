import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {useServices} from '@/hooks/useServices';

export function CameraDeniedNotice() {
  const {device} = useServices();
  return (
    <Notice
      title="Camera access is off"
      message="Use a photo from your library, or allow the camera in Settings."
      className="mx-5 mb-2 pb-0">
      <Button
        label="Open Settings"
        variant="plain"
        isCompact
        className="self-start px-0"
        onPress={() => device.openSystemSettings()}
      />
    </Notice>
  );
}
