import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { API_URL } from '../../src/config/environment';
import { createApiClient } from '../../src/services/api/createApiClient';
import { createServices } from '../../src/services/createServices';
import { saveSampleRecords } from '../samples/saveSampleRecords';
import { simulateFontScale } from './simulateFontScale';
import { createPreviewDevice } from './standIns/createPreviewDevice';
import { PreviewDateTimePicker } from './standIns/PreviewDateTimePicker';
import { PreviewMap } from './standIns/PreviewMap';

const nativeComponents = { LocationMap: PreviewMap, DateTimePicker: PreviewDateTimePicker };

async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(window.location.search);
  const device = createPreviewDevice();
  const api = createApiClient(parameters.get('api') ?? API_URL);

  const fontScale = parameters.get('fontScale');
  if (fontScale !== null) simulateFontScale(Number(fontScale));

  const sampleLogCount = parameters.get('samples');
  if (sampleLogCount !== null) {
    await saveSampleRecords(createServices(device, api), Number(sampleLogCount));
  }

  const services = createServices(device, api);
  registerRootComponent(() => <App services={services} nativeComponents={nativeComponents} />);
}

void startPreview();
