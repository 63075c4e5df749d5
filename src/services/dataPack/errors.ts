import type { DataPackFailure } from '@/types/dataPack';

export class DataPackError extends Error {
  readonly failure: DataPackFailure;

  constructor(failure: DataPackFailure, message: string, cause?: unknown) {
    super(message, { cause });
    this.name = 'DataPackError';
    this.failure = failure;
  }
}
