import { registerRootComponent } from 'expo';

import { createProductionCoreServices } from '@/services/createProductionCoreServices';

import { BackOffice } from './BackOffice';

const services = createProductionCoreServices();

registerRootComponent(() => <BackOffice services={services} />);
