export const SERVICE_BEHAVIORS = ['normal', 'slow', 'unreachable', 'refusing'] as const;
export type ServiceBehavior = (typeof SERVICE_BEHAVIORS)[number];

export type ServiceBehaviors = Record<'store' | 'media', ServiceBehavior>;

declare global {
  /** A global, so that a browser test can set it as the developer panel does. */
  var serviceBehaviors: Partial<ServiceBehaviors> | undefined;
}

export function getServiceBehavior(service: keyof ServiceBehaviors): ServiceBehavior {
  return globalThis.serviceBehaviors?.[service] ?? 'normal';
}

export function setServiceBehavior(service: keyof ServiceBehaviors, behavior: ServiceBehavior): void {
  globalThis.serviceBehaviors = { ...globalThis.serviceBehaviors, [service]: behavior };
}

const SLOW_RESPONSE_MS = 5000;

export async function waitIfSlow(service: keyof ServiceBehaviors): Promise<void> {
  if (getServiceBehavior(service) !== 'slow') return;
  await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
}
