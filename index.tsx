import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { createProductionServices } from '@/services/createProductionServices';

const services = createProductionServices();

registerRootComponent(() => <App services={services} />);
