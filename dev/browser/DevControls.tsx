import {useState} from 'react';

import {getErrorMessage} from '@/models/errors';

import type {DevApi} from './devApi';
import {IncomingFileControl} from './standIns/incomingFiles';
import {ReminderControls} from './standIns/reminders';
import {getSwitch, setSwitch, SWITCHES, type SwitchName} from './switches';

function SwitchControl({name}: {name: SwitchName}) {
  return (
    <label>
      {SWITCHES[name].label}
      <select
        defaultValue={getSwitch(name)}
        onChange={event => {
          setSwitch(name, event.target.value);
          location.reload();
        }}>
        {SWITCHES[name].options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function DevControls({devApi}: {devApi: DevApi}) {
  const [status, setStatus] = useState('');

  function runAndReload(operation: () => Promise<unknown>) {
    setStatus('Working…');
    operation().then(
      () => location.reload(),
      error => setStatus(getErrorMessage(error)),
    );
  }

  return (
    <>
      <h2>Hearthpin preview</h2>
      <button onClick={() => runAndReload(devApi.loadSampleHome)}>
        Load the sample home
      </button>
      <button
        onClick={() =>
          confirm('Erase everything in this preview?') &&
          runAndReload(devApi.resetData)
        }>
        Reset
      </button>
      <IncomingFileControl />
      {(Object.keys(SWITCHES) as SwitchName[]).map(name => (
        <SwitchControl key={name} name={name} />
      ))}
      <ReminderControls />
      <output>{status}</output>
    </>
  );
}
