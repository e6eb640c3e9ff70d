import { memoizeLoader } from './memoizeLoader';

test('loads once for concurrent callers', async () => {
  const load = jest.fn().mockResolvedValue('model');
  const getModel = memoizeLoader(load);
  await Promise.all([getModel(), getModel()]);
  expect(load).toHaveBeenCalledTimes(1);
});

test('loads again after a failure', async () => {
  const getModel = memoizeLoader(
    jest.fn().mockRejectedValueOnce(new Error('busy')).mockResolvedValue('model'),
  );
  await expect(getModel()).rejects.toThrow('busy');
  await expect(getModel()).resolves.toBe('model');
});
