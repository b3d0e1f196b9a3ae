import {createRoot} from 'react-dom/client';

import {App} from '../../App';
import {createBrowserServices} from './createBrowserServices';
import {createDevApi} from './devApi';
import {DevControls} from './DevControls';
import {applyTextSize} from './switches';
import './preview.css';

function createRootById(id: string) {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`index.html has no element with id "${id}"`);
  }
  return createRoot(element);
}

async function startPreview() {
  const services = await createBrowserServices();
  window.hearthpinDev = createDevApi(services);
  applyTextSize();
  createRootById('phone').render(<App services={services} />);
  createRootById('controls').render(
    <DevControls devApi={window.hearthpinDev} />,
  );
}

startPreview();
