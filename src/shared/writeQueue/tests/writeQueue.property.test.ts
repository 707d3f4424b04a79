import fc from 'fast-check';
import type { NewWrite } from '../types';
import { buildWrite, createHarness, type Fault } from './queueHarness';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 200 };
const THREAD_IDS = ['thread-a', 'thread-b'];

type Step =
  | { type: 'restart' | 'connect' | 'disconnect' }
  | { type: 'advance'; durationMs: number }
  | { type: 'fault'; fault: Fault }
  | { type: 'write'; choice: number };

const stepsArbitrary: fc.Arbitrary<Step[]> = fc.array(
  fc.oneof(
    fc.record({ type: fc.constant('write'), choice: fc.nat(99) }),
    fc.record({ type: fc.constant('write'), choice: fc.nat(99) }),
    fc.record({
      type: fc.constantFrom('restart', 'connect', 'connect', 'disconnect'),
    }),
    fc.record({ type: fc.constant('advance'), durationMs: fc.nat(40_000) }),
    fc.record({
      type: fc.constant('fault'),
      fault: fc.constantFrom<Fault>(
        'requestLost',
        'responseLost',
        500,
        429,
        401,
      ),
    }),
  ),
  { minLength: 10, maxLength: 60, size: 'max' },
);

/** Runs `steps`, then restarts on a working network until the queue is empty. */
async function runSteps(
  steps: Step[],
  chooseWrite: (choice: number) => NewWrite,
) {
  const { server, storedValues, startApp } = createHarness();
  let app = startApp();
  for (const step of steps) {
    if (step.type === 'write') {
      // No timer advances here, so a restart can interrupt the attempt that this starts.
      await app.store.enqueue(chooseWrite(step.choice));
    } else if (step.type === 'fault') {
      server.faults.push(step.fault);
    } else if (step.type === 'advance') {
      await jest.advanceTimersByTimeAsync(step.durationMs);
    } else if (step.type === 'restart') {
      app.stop();
      await jest.advanceTimersByTimeAsync(0);
      app = startApp();
    } else {
      await app[step.type]();
    }
  }
  app.stop();
  await jest.advanceTimersByTimeAsync(0);
  server.faults.length = 0;
  await startApp().connect();
  await jest.runAllTimersAsync();
  expect(storedValues.size).toBe(0);
  return server;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('applies every message exactly once and in order, through random failures and restarts', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const expectedEffects: string[] = [];

    const server = await runSteps(steps, choice => {
      const parentId = THREAD_IDS[choice % THREAD_IDS.length];
      const id = `${parentId}/${expectedEffects.length}`;
      expectedEffects.push(`post ${id} ${id}`);
      return buildWrite('create', id, { kind: 'message', parentId });
    });

    for (const threadId of THREAD_IDS) {
      const isInThread = (effect: string) => effect.includes(threadId);
      expect(server.effects.filter(isInThread)).toEqual(
        expectedEffects.filter(isInThread),
      );
    }
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

it('leaves the server with the last state of every item, through random failures and restarts', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const expectedTexts = new Map<string, string>();
    let writeCount = 0;

    const server = await runSteps(steps, choice => {
      writeCount += 1;
      const text = `text-${writeCount}`;
      const existingId = [...expectedTexts.keys()][choice % 4];
      if (existingId !== undefined && choice >= 70) {
        expectedTexts.delete(existingId);
        return buildWrite('delete', existingId);
      }
      const id = existingId ?? `item-${writeCount}`;
      expectedTexts.set(id, text);
      return buildWrite(existingId ? 'update' : 'create', id, { text });
    });

    const actualTexts = [...server.items].flatMap(([id, item]) =>
      item === 'tombstone' ? [] : [[id, item?.text] as const],
    );
    expect(new Map(actualTexts)).toEqual(expectedTexts);
    expect(new Set(server.effects).size).toBe(server.effects.length);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
