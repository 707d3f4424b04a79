import { mergeMessages } from '../threadCache';
import type { Message } from '../types';

function mergeSequences(cached: number[], incoming: number[]): number[] {
  const buildMessage = (sequence: number) => ({ sequence }) as Message;
  return mergeMessages(
    cached.map(buildMessage),
    incoming.map(buildMessage),
  ).map(message => message.sequence);
}

it('merges overlapping runs without duplicates', () => {
  expect(mergeSequences([3, 2, 1], [5, 4, 3])).toEqual([5, 4, 3, 2, 1]);
});

it('appends a page of history', () => {
  expect(mergeSequences([4, 3], [2, 1])).toEqual([4, 3, 2, 1]);
});

it('drops the older run when a gap separates the two', () => {
  expect(mergeSequences([2, 1], [6, 5])).toEqual([6, 5]);
});
