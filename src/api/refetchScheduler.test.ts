import { startRefetchScheduler, suspendLiveRefetches } from './refetchScheduler';

const refetch = jest.fn<Promise<void>, []>();
let scheduler: ReturnType<typeof startRefetchScheduler>;

beforeEach(() => {
  jest.useFakeTimers();
  refetch.mockReset().mockResolvedValue();
  scheduler = startRefetchScheduler(refetch);
});

afterEach(() => {
  scheduler.stop();
  jest.useRealTimers();
});

it('refetches once for a burst of changes', async () => {
  scheduler.requestRefetch();
  scheduler.requestRefetch();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(refetch).toHaveBeenCalledTimes(1);
});

it('defers a later change to the end of the interval', async () => {
  scheduler.requestRefetch();
  await jest.advanceTimersByTimeAsync(250);
  scheduler.requestRefetch();
  await jest.advanceTimersByTimeAsync(1999);
  expect(refetch).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(refetch).toHaveBeenCalledTimes(2);
});

it('does not interrupt a refetch that is still running', async () => {
  refetch.mockReturnValue(new Promise(() => {}));
  scheduler.requestRefetch();
  await jest.advanceTimersByTimeAsync(250);
  scheduler.requestRefetch();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(refetch).toHaveBeenCalledTimes(1);
});

it('defers a refetch until the suspension ends', async () => {
  const resumeRefetches = suspendLiveRefetches();
  scheduler.requestRefetch();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(refetch).not.toHaveBeenCalled();
  resumeRefetches();
  await jest.advanceTimersByTimeAsync(250);
  expect(refetch).toHaveBeenCalledTimes(1);
});
