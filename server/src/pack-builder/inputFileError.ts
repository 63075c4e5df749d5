/** A fault in one of the city's files. The message starts with the file's path. */
export class InputFileError extends Error {
  constructor(file: string, reason: string) {
    super(`${file}: ${reason}`);
    this.name = 'InputFileError';
  }
}

/** Runs `task`, and reports its failure as a fault in `file`. */
export async function attributeErrorsToFile<Result>(
  file: string,
  task: () => Promise<Result>,
): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    if (error instanceof InputFileError || !(error instanceof Error)) throw error;
    throw new InputFileError(file, error.message);
  }
}
