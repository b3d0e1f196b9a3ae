import CameraOff from 'lucide-react-native/icons/camera-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';

import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {Screen} from '@/components/Screen';
import type {Zone} from '@/models/rows';

import {PhotoFallbackButton} from '../components/PhotoFallbackButton';

const PROMPTS = {
  noObjects: {
    icon: MapPinOff,
    title: 'Nothing to label yet',
    message:
      'AR shows labels on the objects in this zone. Add one, then scan the area.',
    actionLabel: 'Add object',
  },
  noMap: {
    icon: ScanEye,
    title: 'Not scanned yet',
    message:
      'Scan the area once and tap each object. After that, aim your iPhone at it to see the labels.',
    actionLabel: 'Scan this zone',
  },
  noAnchor: {
    icon: MapPinOff,
    title: 'No AR label yet',
    message:
      'This object was not placed when the zone was scanned. If you know where it is, place it now.',
    actionLabel: 'Place its label',
  },
  cameraDenied: {
    icon: CameraOff,
    title: 'Camera access is off',
    message: 'AR needs the camera to recognise the area. Allow it in Settings.',
    actionLabel: 'Open Settings',
  },
  mapUnreadable: {
    icon: TriangleAlert,
    title: 'This scan cannot be read',
    message:
      'It is damaged or from a newer iPhone. Your photos, pins and objects are not affected.',
    actionLabel: 'Scan again',
  },
  sessionFailed: {
    icon: TriangleAlert,
    title: 'AR stopped',
    message: 'The camera or motion sensors are not available right now.',
    actionLabel: 'Try again',
  },
};

interface PromptSectionProps {
  zone: Zone;
  name: keyof typeof PROMPTS;
  onAction(): unknown;
  children?: ReactNode;
}

/** Says why no session can run, and offers the next step. */
export function PromptSection({
  zone,
  name,
  onAction,
  children,
}: PromptSectionProps) {
  const {actionLabel, ...prompt} = PROMPTS[name];
  return (
    <Screen title={zone.name}>
      <EmptyState {...prompt}>
        <Button label={actionLabel} onPress={onAction} />
        <PhotoFallbackButton />
      </EmptyState>
      {children}
    </Screen>
  );
}
