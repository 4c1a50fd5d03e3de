import { createLoadQueue, MAX_CONCURRENT_LOADS } from './loadQueue';

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** Returns a queue whose loads run until the test finishes them. */
function createControlledQueue() {
  const startedLoads: { ref: string; signal: AbortSignal; finish: () => void }[] = [];
  const queue = createLoadQueue(
    (ref, signal) =>
      new Promise((resolve) => startedLoads.push({ ref, signal, finish: () => resolve(ref) })),
  );
  return { queue, startedLoads };
}

/** Returns a queue with every slot taken. `drain` frees them, and returns the refs that start next. */
function createBusyQueue() {
  const { queue, startedLoads } = createControlledQueue();
  for (let index = 0; index < MAX_CONCURRENT_LOADS; index++) void queue.load(`busy-${index}`, {});
  async function drain() {
    startedLoads.splice(0).forEach((load) => load.finish());
    await flushPromises();
    return startedLoads.map((load) => load.ref);
  }
  return { queue, startedLoads, drain };
}

test('concurrency is bounded', async () => {
  const { queue, startedLoads } = createBusyQueue();

  void queue.load('waiting', {});
  await flushPromises();

  expect(startedLoads).toHaveLength(MAX_CONCURRENT_LOADS);
});

test('waiting loads start by priority', async () => {
  const { queue, drain } = createBusyQueue();

  for (const priority of ['prefetch', 'nearby', 'visible'] as const)
    void queue.load(priority, { priority });

  expect(await drain()).toEqual(['visible', 'nearby', 'prefetch']);
});

test('a waiting prefetch moves up when its image becomes visible', async () => {
  const { queue, drain } = createBusyQueue();
  void queue.load('a', { priority: 'prefetch' });
  void queue.load('b', { priority: 'nearby' });

  void queue.load('a', { priority: 'visible' });

  expect(await drain()).toEqual(['a', 'b']);
});

test('a load that is cancelled while waiting never starts', async () => {
  const { queue, drain } = createBusyQueue();
  const controller = new AbortController();
  const result = queue.load('a', { signal: controller.signal });

  controller.abort();

  await expect(result).rejects.toMatchObject({ kind: 'cancelled' });
  expect(await drain()).toEqual([]);
});

test('a shared load runs once, and continues when one of its callers cancels', async () => {
  const { queue, startedLoads } = createControlledQueue();
  const controller = new AbortController();
  queue.load('a', { signal: controller.signal }).catch(() => {});
  const result = queue.load('a', {});

  controller.abort();
  startedLoads[0]!.finish();

  expect(await result).toBe('a');
  expect(startedLoads.map((load) => load.signal.aborted)).toEqual([false]);
});

test('a ref that is requested again after its cancellation starts a new load', () => {
  const { queue, startedLoads } = createControlledQueue();
  const controller = new AbortController();
  queue.load('a', { signal: controller.signal }).catch(() => {});

  controller.abort();
  void queue.load('a', {});

  expect(startedLoads.map((load) => load.signal.aborted)).toEqual([true, false]);
});
