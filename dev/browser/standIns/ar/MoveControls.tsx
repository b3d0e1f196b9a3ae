import {type CSSProperties, useEffect} from 'react';

import type {CameraMove} from './camera';

const CONTROLS = [
  {label: 'Look up', key: 'w', symbol: 'W', move: {pitchDegrees: 15}},
  {
    label: 'Step forward',
    key: 'ArrowUp',
    symbol: '↑',
    move: {forwardMetres: 0.25},
  },
  {label: 'Look down', key: 's', symbol: 'S', move: {pitchDegrees: -15}},
  {label: 'Look left', key: 'ArrowLeft', symbol: '←', move: {yawDegrees: 15}},
  {
    label: 'Step back',
    key: 'ArrowDown',
    symbol: '↓',
    move: {forwardMetres: -0.25},
  },
  {
    label: 'Look right',
    key: 'ArrowRight',
    symbol: '→',
    move: {yawDegrees: -15},
  },
];

const PAD_STYLE: CSSProperties = {
  position: 'absolute',
  right: 6,
  bottom: 12,
  // Above the app's overlays, which are later siblings.
  zIndex: 1,
  display: 'grid',
  grid: 'repeat(2, 30px) / repeat(3, 30px)',
  gap: 2,
  font: '14px system-ui',
};

const BUTTON_STYLE: CSSProperties = {
  borderRadius: 6,
  background: '#33353b',
  color: 'white',
};

export function MoveControls({onMove}: {onMove(move: CameraMove): void}) {
  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent) {
      const control = CONTROLS.find(({key}) => key === event.key);
      if (control) {
        event.preventDefault();
        onMove(control.move);
      }
    }
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, [onMove]);

  return (
    <div role="group" aria-label="Simulated movement" style={PAD_STYLE}>
      {CONTROLS.map(({label, symbol, move}) => (
        <button
          key={label}
          aria-label={label}
          title={label}
          style={BUTTON_STYLE}
          onClick={() => onMove(move)}>
          {symbol}
        </button>
      ))}
    </div>
  );
}
