import { createLazyService } from './createLazyService';

function createLoader() {
  return jest.fn(async () => ({ add: async (left: number, right: number) => left + right }));
}

it('loads nothing before the first call', () => {
  const load = createLoader();

  createLazyService(load);

  expect(load).not.toHaveBeenCalled();
});

it('forwards every call to one instance', async () => {
  const load = createLoader();
  const service = createLazyService(load);

  expect(await Promise.all([service.add(1, 2), service.add(3, 4)])).toEqual([3, 7]);
  expect(load).toHaveBeenCalledTimes(1);
});
