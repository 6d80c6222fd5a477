import { act, renderHook } from '@testing-library/react-native';
import { AppContext } from '../../src/hooks/appContext';
import { useInitialData, useServiceQuery } from '../../src/hooks/useServiceQuery';
import { createTestServices } from '../helpers/createTestServices';

async function renderQuery(useQuery, loadData) {
  const services = await createTestServices();
  const dependencies = { services, adapters: services.adapters };
  const { result } = renderHook(() => useQuery(loadData), {
    wrapper: ({ children }) => <AppContext value={dependencies}>{children}</AppContext>,
  });
  await act(async () => {});
  return { result, notifyChange: () => act(async () => services.changeNotifier.notifyChange()) };
}

test('useServiceQuery ignores a result that resolves after a newer one', async () => {
  let resolveFirstLoad;
  const loadData = jest
    .fn()
    .mockReturnValueOnce(new Promise(resolve => (resolveFirstLoad = resolve)))
    .mockResolvedValueOnce('current');
  const { result, notifyChange } = await renderQuery(useServiceQuery, loadData);
  await notifyChange();

  await act(async () => resolveFirstLoad('stale'));

  expect(result.current.data).toBe('current');
});

test('useInitialData keeps its first result after a change', async () => {
  const loadData = jest.fn().mockResolvedValueOnce('initial').mockResolvedValueOnce('changed');
  const { result, notifyChange } = await renderQuery(useInitialData, loadData);

  await notifyChange();

  expect(result.current.data).toBe('initial');
});
