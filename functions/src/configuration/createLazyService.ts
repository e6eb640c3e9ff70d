type AsyncMethod = (...args: never[]) => Promise<unknown>;

/** Returns an object with the methods of the service that `load` creates, which runs at the first call. */
export function createLazyService<Service extends Record<keyof Service, AsyncMethod>>(
  load: () => Promise<Service>,
): Service {
  let service: Promise<Service> | undefined;
  return new Proxy({} as Service, {
    get:
      (_target, methodName) =>
      async (...args: never[]) => {
        service ??= load();
        return (await service)[methodName as keyof Service](...args);
      },
  });
}
