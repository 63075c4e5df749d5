import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../context.js';
import { ApiError } from '../http/errors.js';
import { NOTICE_LIMITS, type NoticeInput } from './noticeInput.schemas.js';
import type { AppendResult } from './noticeRules.js';
import { findNoticesById } from './notices.repository.js';
import type { Notice } from './notices.schemas.js';
import { runNoticeTransaction, type PublishOptions } from './noticeTransaction.js';

export function publishNotice(
  context: ServerContext,
  input: NoticeInput,
  options: PublishOptions,
): Promise<AppendResult> {
  return runNoticeTransaction(context, options, ({ appendNotice }) => appendNotice(input));
}

/** Does not leave half of a surrogate pair. */
function truncateTitle(title: string): string {
  return title.slice(0, NOTICE_LIMITS.titleLength).replace(/\p{Surrogate}$/u, '');
}

function buildCancellation(notice: Notice): NoticeInput {
  const english = notice.translations.en;
  return {
    id: `cancellation-${randomUUID()}`,
    category: notice.category,
    level: 'info',
    title: truncateTitle(`【解除】${notice.title}`),
    body: `「${notice.title}」は解除されました。`,
    areaName: notice.areaName,
    areaGeo: notice.areaGeo,
    hazardTypes: notice.hazardTypes,
    supersededNoticeId: notice.id,
    isCancellation: true,
    isDrill: notice.isDrill,
    translations: english && {
      en: {
        title: truncateTitle(`Lifted: ${english.title}`),
        body: `"${english.title}" has been lifted.`,
        areaName: english.areaName,
      },
    },
  };
}

/** Publishes a cancellation with standard wording that supersedes the notice. */
export function cancelNotice(
  context: ServerContext,
  noticeId: string,
  options: PublishOptions,
): Promise<AppendResult> {
  return runNoticeTransaction(context, options, async ({ transaction, appendNotice }) => {
    const stored = (await findNoticesById(transaction, [noticeId])).get(noticeId);
    if (!stored) {
      throw new ApiError(404, 'not_found', `Notice "${noticeId}" does not exist`);
    }
    if (stored.notice.isCancellation) {
      throw new ApiError(422, 'invalid_supersession', `Notice "${noticeId}" is a cancellation`);
    }
    return appendNotice(buildCancellation(stored.notice));
  });
}
