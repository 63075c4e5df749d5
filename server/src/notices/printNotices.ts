import type { ServerContext } from '../context.js';
import { countSubscribers } from '../push/pushSubscriptions.repository.js';
import type { Notice } from './notices.schemas.js';

function formatNotice(notice: Notice, subscriberCount: number): string {
  const english = notice.translations.en;
  const fields = {
    Notice: notice.id,
    Category: notice.category,
    Level: notice.alertLevel ? `${notice.level} (alert level ${notice.alertLevel})` : notice.level,
    Drill: notice.isDrill ? 'yes' : 'no',
    [notice.isCancellation ? 'Cancels' : 'Supersedes']: notice.supersededNoticeId,
    Hazards: notice.hazardTypes.join(', '),
    Title: notice.title,
    Body: notice.body,
    Area: notice.areaName,
    'Title (en)': english?.title,
    'Body (en)': english?.body,
    'Area (en)': english?.areaName,
    Geometry: notice.areaGeo?.type,
    Meshes: notice.meshCodes.join(', ') || 'city-wide',
    Expires: notice.expiresAt,
    Subscribers: String(subscriberCount),
  };
  return Object.entries(fields)
    .filter(([, value]) => value)
    .map(([label, value]) => `${`${label}:`.padEnd(13)}${value}`)
    .join('\n');
}

/** Prints each notice's text, level, area and subscriber count, then a summary line. */
export async function printNotices(
  context: ServerContext,
  notices: Notice[],
  { isDryRun }: { isDryRun: boolean },
): Promise<void> {
  for (const notice of notices) {
    const subscriberCount = await countSubscribers(context.database, notice.meshCodes);
    console.log(`${formatNotice(notice, subscriberCount)}\n`);
    if (notice.expiresAt !== null && notice.expiresAt <= notice.issuedAt) {
      console.warn(`warning: expiresAt ${notice.expiresAt} has passed, so no phone is alerted`);
    }
  }
  const countText = notices.length === 1 ? '1 notice' : `${notices.length} notices`;
  console.log(isDryRun ? `Dry run: ${countText} would be published.` : `Published ${countText}.`);
}
