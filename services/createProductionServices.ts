import { createProductionCoreServices } from './createProductionCoreServices';
import type { Services } from './Services';
import { createSubscriptionService } from './subscription/createSubscriptionService';

export function createProductionServices(): Services {
  const coreServices = createProductionCoreServices();
  return { ...coreServices, subscriptionService: createSubscriptionService(coreServices.functions) };
}
