import type { FileStore, KeyValueStorage, Unsubscribe } from '../services';
import { planEnqueue, selectDiscardedWrites } from './queueRules';
import type { NewWrite, QueueChange, QueuedImage, QueuedWrite } from './types';
import { createWriteStorage } from './writeStorage';

type ImageFiles = Pick<FileStore, 'persistFile' | 'deleteFile'>;

function listFileUris(writes: readonly QueuedWrite[]): string[] {
  return writes
    .flatMap(write => write.images ?? [])
    .flatMap(image => image.file?.uri ?? []);
}

/**
 * One account's queued writes. Changes run one at a time, and reach storage before subscribers
 * see them.
 */
export class WriteStore {
  private readonly writeStorage;
  private readonly files: ImageFiles;
  private readonly listeners = new Set<() => void>();
  private writes: readonly QueuedWrite[] = [];
  private lastSequence = 0;
  private isLoaded = false;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(storage: KeyValueStorage, files: ImageFiles, userId: string) {
    this.writeStorage = createWriteStorage(storage, userId);
    this.files = files;
  }

  getWrites = (): readonly QueuedWrite[] => this.writes;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  load(): Promise<void> {
    return this.runExclusive(async () => {});
  }

  enqueue(newWrite: NewWrite): Promise<void> {
    return this.runExclusive(async () => {
      const images =
        newWrite.images &&
        (await Promise.all(newWrite.images.map(this.persistImage)));
      this.lastSequence += 1;
      await this.applyChange(
        planEnqueue(this.writes, {
          ...newWrite,
          images,
          sequence: this.lastSequence,
          status: 'pending',
          attemptCount: 0,
        }),
      );
    });
  }

  /** Returns the write to send, or undefined if it was removed in the meantime. */
  recordAttempt(sequence: number): Promise<QueuedWrite | undefined> {
    return this.updateWrite(sequence, write => ({
      attemptCount: write.attemptCount + 1,
    }));
  }

  async recordUpload(sequence: number, imageIndex: number, imageId: string) {
    await this.updateWrite(sequence, write => ({
      images: write.images?.map((image, index) =>
        index === imageIndex ? { ...image, id: imageId } : image,
      ),
    }));
  }

  /** Forgets the uploads too, because an expired upload is one cause of a refusal. */
  async recordRefusal(sequence: number, errorMessage: string) {
    await this.updateWrite(sequence, write => ({
      status: 'failed',
      attemptCount: 0,
      errorMessage,
      images: write.images?.map(image =>
        image.file ? { file: image.file } : image,
      ),
    }));
  }

  recordCommit(sequence: number): Promise<void> {
    return this.runExclusive(async () => {
      const write = this.findWrite(sequence);
      if (write) {
        await this.writeStorage.removeWrite(write);
        await this.publish(
          this.writes.map(other =>
            other === write ? { ...write, status: 'sent' } : other,
          ),
        );
      }
    });
  }

  /** Removes a sent write from memory, and deletes its image files. */
  release(sequence: number): Promise<void> {
    return this.runExclusive(() =>
      this.publish(this.writes.filter(write => write.sequence !== sequence)),
    );
  }

  async retry(sequence: number) {
    await this.updateWrite(sequence, write =>
      write.status === 'failed'
        ? { status: 'pending', errorMessage: undefined }
        : undefined,
    );
  }

  discard(sequence: number): Promise<void> {
    return this.runExclusive(async () => {
      const write = this.findWrite(sequence);
      if (write?.status === 'failed') {
        await this.applyChange({
          removedWrites: selectDiscardedWrites(this.writes, write),
        });
      }
    });
  }

  clear(): Promise<void> {
    return this.runExclusive(async () => {
      await this.writeStorage.removeAllWrites();
      await this.publish([]);
    });
  }

  private findWrite(sequence: number): QueuedWrite | undefined {
    return this.writes.find(write => write.sequence === sequence);
  }

  private persistImage = async (image: QueuedImage): Promise<QueuedImage> => {
    if (!image.file) {
      return image;
    }
    const uri = await this.files.persistFile(image.file.uri);
    return { ...image, file: { ...image.file, uri } };
  };

  private updateWrite(
    sequence: number,
    getChanges: (write: QueuedWrite) => Partial<QueuedWrite> | undefined,
  ): Promise<QueuedWrite | undefined> {
    return this.runExclusive(async () => {
      const write = this.findWrite(sequence);
      const changes = write && getChanges(write);
      if (!write || !changes) {
        return undefined;
      }
      const savedWrite = { ...write, ...changes };
      await this.applyChange({ savedWrite, removedWrites: [] });
      return savedWrite;
    });
  }

  private async applyChange({ savedWrite, removedWrites }: QueueChange) {
    if (savedWrite) {
      await this.writeStorage.saveWrite(savedWrite);
    }
    // Last first, so that an interruption leaves no write without the one that it depends on.
    for (const write of [...removedWrites].reverse()) {
      await this.writeStorage.removeWrite(write);
    }
    const writes = this.writes.filter(
      write =>
        !removedWrites.includes(write) &&
        write.sequence !== savedWrite?.sequence,
    );
    if (savedWrite) {
      writes.push(savedWrite);
    }
    await this.publish(
      writes.sort((left, right) => left.sequence - right.sequence),
    );
  }

  /** Shows `writes` to subscribers, then deletes the image files that no write uses any more. */
  private async publish(writes: readonly QueuedWrite[]) {
    const usedUris = listFileUris(writes);
    const unusedUris = listFileUris(this.writes).filter(
      uri => !usedUris.includes(uri),
    );
    this.writes = writes;
    this.listeners.forEach(listener => listener());
    await Promise.allSettled(unusedUris.map(uri => this.files.deleteFile(uri)));
  }

  /** Runs `task` after all earlier tasks, and after the stored writes are loaded. */
  private runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(async () => {
      if (!this.isLoaded) {
        const { writes, lastSequence } = await this.writeStorage.readWrites();
        this.isLoaded = true;
        this.lastSequence = lastSequence;
        await this.publish(writes);
      }
      return task();
    });
    this.lastTask = result.catch(() => {});
    return result;
  }
}
