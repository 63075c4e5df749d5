import {
  appendAutomaticNotices,
  type AutomaticNotice,
} from '../automatic-notices/appendAutomaticNotices.js';
import { assertNotInFuture } from '../automatic-notices/assertNotInFuture.js';
import type { ServerContext } from '../context.js';
import { ApiError } from '../http/errors.js';
import type { Notice } from '../notices/notices.schemas.js';
import { runNoticeTransaction, type PublishOptions } from '../notices/noticeTransaction.js';
import { advanceMeshState } from './advanceMeshState.js';
import { buildSedimentNotice } from './buildSedimentNotice.js';
import { findMeshRows, replaceMeshRows } from './sedimentRisk.repository.js';
import type { SedimentCell, SedimentRiskUpload } from './sedimentRisk.schemas.js';
import type { SedimentMeshRow } from './sedimentRisk.table.js';

export interface SedimentRiskResult {
  notices: Notice[];
  ignoredCellCount: number;
}

function indexLevelsByMeshCode(cells: SedimentCell[]): Map<string, number> {
  const levels = new Map<string, number>();
  for (const { meshCode, alertLevel } of cells) {
    const earlierLevel = levels.get(meshCode) ?? alertLevel;
    if (earlierLevel !== alertLevel) {
      throw new ApiError(
        422,
        'conflicting_cells',
        `meshCode ${meshCode} is given both alertLevel ${earlierLevel} and ${alertLevel}`,
      );
    }
    levels.set(meshCode, alertLevel);
  }
  return levels;
}

/** Applies one reading per mesh, and publishes a notice for each mesh whose level changes. */
export async function publishSedimentRisk(
  context: ServerContext,
  upload: SedimentRiskUpload,
  options: PublishOptions,
): Promise<SedimentRiskResult> {
  const observedAt = new Date(upload.observedAt);
  assertNotInFuture('observedAt', observedAt, context.getNow());
  const levels = indexLevelsByMeshCode(upload.cells);

  return runNoticeTransaction(context, options, async (noticeTransaction) => {
    const storedRows = await findMeshRows(noticeTransaction.transaction, [...levels.keys()]);
    const updatedRows: SedimentMeshRow[] = [];
    const pendingNotices: AutomaticNotice[] = [];

    for (const [meshCode, alertLevel] of levels) {
      const storedRow = storedRows.get(meshCode);
      const state = advanceMeshState(storedRow, alertLevel, observedAt);
      if (!state) continue;

      let noticeId = storedRow?.noticeId ?? null;
      if (state.publishedLevel !== (storedRow?.publishedLevel ?? 0)) {
        const input = buildSedimentNotice(meshCode, state.publishedLevel, observedAt);
        pendingNotices.push({ input, previousNoticeId: noticeId });
        noticeId = input.id;
      }
      updatedRows.push({
        meshCode,
        ...state,
        noticeId,
        publisherTokenId: options.publisher.tokenId,
      });
    }

    await replaceMeshRows(noticeTransaction.transaction, updatedRows);
    return {
      notices: await appendAutomaticNotices(noticeTransaction, pendingNotices),
      ignoredCellCount: levels.size - updatedRows.length,
    };
  });
}
