import {type ReactNode, useEffect, useEffectEvent} from 'react';

import {Screen} from '@/components/Screen';
import {useAction} from '@/hooks/useAction';
import {usePermission} from '@/hooks/usePermission';
import {useServices} from '@/hooks/useServices';
import type {Zone} from '@/models/rows';

import {PromptSection} from './PromptSection';

/** Asks for the camera, and renders `children` once it is granted. */
export function CameraAccessGate({
  zone,
  children,
}: {
  zone: Zone;
  children: ReactNode;
}) {
  const {device} = useServices();
  const {status, requestAccess} = usePermission('camera');
  const requestCamera = useEffectEvent(useAction(requestAccess));
  useEffect(() => {
    if (status === 'undetermined') {
      requestCamera();
    }
  }, [status]);

  if (status === 'denied') {
    return (
      <PromptSection
        zone={zone}
        name="cameraDenied"
        onAction={() => device.openSystemSettings()}
      />
    );
  }
  return status === 'granted' ? children : <Screen title={zone.name} />;
}
