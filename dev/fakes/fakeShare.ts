import type { FileService } from '@/services/file.service';
import type { ShareService } from '@/services/share.service';

export interface FakeShare extends ShareService {
  sharedTexts: string[];
  /** Each file's content at the time it was shared. */
  sharedFiles: { path: string; text: string }[];
  copiedTexts: string[];
}

export function createFakeShare(files: FileService): FakeShare {
  const sharedTexts: string[] = [];
  const sharedFiles: FakeShare['sharedFiles'] = [];
  const copiedTexts: string[] = [];

  return {
    sharedTexts,
    sharedFiles,
    copiedTexts,
    copyText: async (text) => void copiedTexts.push(text),

    async shareText(text) {
      sharedTexts.push(text);
      return true;
    },

    async shareTextFile(path) {
      sharedFiles.push({ path, text: await files.readText(path) });
    },
  };
}
