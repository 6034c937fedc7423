import { registerRootComponent } from 'expo';

import { App } from '@app/App';

import { connectPanel } from './preview/panel';
import { createBrowserServices } from './standIns/browserServices';

async function startPreview(): Promise<void> {
  const { services, network } = await createBrowserServices();
  await connectPanel(services.config.catalogueUrl, network);
  // The app benchmark times the launch from this mark.
  performance.mark('userAction');
  registerRootComponent(() => <App services={services} />);
}

void startPreview();
