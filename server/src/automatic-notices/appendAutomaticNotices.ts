import type { NoticeInput } from '../notices/noticeInput.schemas.js';
import type { Notice } from '../notices/notices.schemas.js';
import type { NoticeTransaction } from '../notices/noticeTransaction.js';

/** A notice that the server composed from a sediment reading or a JMA report. */
export interface AutomaticNotice {
  input: NoticeInput;
  /** The last automatic notice about the same mesh or warning. */
  previousNoticeId: string | null;
}

/**
 * An officer's correction continues the automatic notice, and ends with it. A successor with another
 * category or a wider area, such as an evacuation order, is the officer's to lift.
 */
function canSupersede(input: NoticeInput, chainHead: Notice): boolean {
  return (
    !chainHead.isCancellation &&
    chainHead.category === input.category &&
    chainHead.meshCodes.join() === (input.meshCodes ?? []).join()
  );
}

/**
 * Appends each notice to the chain of its predecessor. Where an officer has ended that chain, or it
 * was pruned, an alert starts a new chain and a lift is omitted.
 */
export async function appendAutomaticNotices(
  { appendNotices, findChainHeads }: NoticeTransaction,
  notices: AutomaticNotice[],
): Promise<Notice[]> {
  const chainHeads = await findChainHeads(
    notices.flatMap((notice) => notice.previousNoticeId ?? []),
  );
  const inputs = notices.flatMap(({ input, previousNoticeId }) => {
    const chainHead = previousNoticeId === null ? undefined : chainHeads.get(previousNoticeId);
    if (chainHead && canSupersede(input, chainHead)) {
      return [{ ...input, supersededNoticeId: chainHead.id }];
    }
    return input.isCancellation ? [] : [input];
  });
  return (await appendNotices(inputs)).map(({ notice }) => notice);
}
