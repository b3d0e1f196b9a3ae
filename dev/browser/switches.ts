/** Conditions that the stand-ins simulate. The first option is the default. */
export const SWITCHES = {
  cameraPermission: {
    label: 'Camera',
    options: ['undetermined', 'granted', 'denied'],
  },
  notificationPermission: {
    label: 'Notifications',
    options: ['undetermined', 'granted', 'denied'],
  },
  promptAnswer: {label: 'Answer to a prompt', options: ['granted', 'denied']},
  billing: {
    label: 'Billing',
    options: ['grant', 'refuse', 'delay', 'fail', 'absent'],
  },
  worldTracking: {
    label: 'AR',
    options: ['supported', 'never relocalises', 'unsupported'],
  },
  region: {label: 'Region', options: ['US', 'Germany']},
  disk: {label: 'Disk', options: ['normal', 'full']},
  textSize: {label: 'Text size', options: ['100%', '150%', '200%']},
} as const;

export type SwitchName = keyof typeof SWITCHES;
export type SwitchValue<Name extends SwitchName> =
  (typeof SWITCHES)[Name]['options'][number];

export function getSwitch<Name extends SwitchName>(
  name: Name,
): SwitchValue<Name> {
  const options: readonly SwitchValue<Name>[] = SWITCHES[name].options;
  const storedValue = localStorage.getItem(`switch.${name}`);
  return (
    options.find(option => option === storedValue) ?? SWITCHES[name].options[0]
  );
}

export function setSwitch(name: SwitchName, value: string) {
  localStorage.setItem(`switch.${name}`, value);
}

export function applyTextSize() {
  document.documentElement.style.fontSize = getSwitch('textSize');
}
