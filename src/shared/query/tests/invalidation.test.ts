import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { invalidateResource } from '../invalidation';
import { queryKeys } from '../queryKeys';

function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

test('a notice change marks the calendar of its own building as stale', async () => {
  const queryClient = createQueryClient();
  const keys = [
    queryKeys.calendarEvent('building', 'month'),
    queryKeys.calendarEvent('other-building', 'month'),
  ];
  keys.forEach(key => queryClient.setQueryData(key, []));

  await invalidateResource(queryClient, 'building', 'notice');

  expect(
    keys.map(key => queryClient.getQueryState(key)?.isInvalidated),
  ).toEqual([true, false]);
});

test('a change during the first load starts a new request', async () => {
  const queryClient = createQueryClient();
  const queryKey = queryKeys.notice('building');
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => undefined))
    .mockResolvedValue('current');
  const unsubscribe = new QueryObserver(queryClient, {
    queryKey,
    queryFn,
  }).subscribe(() => undefined);

  await invalidateResource(queryClient, 'building', 'notice');

  expect(queryClient.getQueryData(queryKey)).toBe('current');
  unsubscribe();
});
