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

/** On the phone, a tap on the photo leaves the focus in its field. */
function keepFocusOnPhotoPress(event: MouseEvent) {
  if (
    event.target instanceof Element &&
    event.target.closest('[data-testid="photo-stage"]')
  ) {
    event.preventDefault();
  }
}

async function startPreview() {
  addEventListener('mousedown', keepFocusOnPhotoPress, {capture: true});
  const services = await createBrowserServices();
  window.hearthpinDev = createDevApi(services);
  applyTextSize();
  createRootById('phone').render(<App services={services} />);
  createRootById('controls').render(
    <DevControls devApi={window.hearthpinDev} />,
  );
}

startPreview();
