import {
  appendAutomaticNotices,
  type AutomaticNotice,
} from '../automatic-notices/appendAutomaticNotices.js';
import { assertNotInFuture } from '../automatic-notices/assertNotInFuture.js';
import type { ServerContext } from '../context.js';
import { findPublishedCity } from '../datapack/datapack.repository.js';
import { ApiError } from '../http/errors.js';
import { runNoticeTransaction, type PublishOptions } from '../notices/noticeTransaction.js';
import { buildWeatherNotice } from './buildWeatherNotice.js';
import { findWarningState, saveWarningState } from './jma.repository.js';
import type { JmaReportResult } from './jma.schemas.js';
import { parseJmaReport } from './parseJmaReport.js';
import type { LocalizedText } from './warningFamilies.js';
import { findWarningChange, getReportedState } from './warningTransitions.js';

/** Reports name areas in Japanese only, and JMA divides some cities, as in 浜松市北部. */
function localizeAreaName(areaName: string, cityName: LocalizedText): LocalizedText {
  return {
    ja: areaName,
    en: areaName === cityName.ja ? cityName.en : `${cityName.en} (${areaName})`,
  };
}

/** Publishes a notice for each of the city's areas and warning families that the report changes. */
export async function publishJmaReport(
  context: ServerContext,
  xml: string,
  options: PublishOptions,
): Promise<JmaReportResult> {
  const report = parseJmaReport(xml);
  if (report.isDrillOrTest) return { outcome: 'drill_or_test', notices: [] };
  assertNotInFuture('Control/DateTime', report.createdAt, context.getNow());

  const city = await findPublishedCity(context.database);
  if (!city?.jmaAreaCodes.length) {
    throw new ApiError(
      422,
      'no_area_codes',
      'No jmaAreaCodes are published; set them in city.json and run "datapack build"',
    );
  }

  return runNoticeTransaction(context, options, async (noticeTransaction) => {
    const { transaction } = noticeTransaction;
    const pendingNotices: AutomaticNotice[] = [];
    let outcome: JmaReportResult['outcome'] = 'other_areas';

    for (const areaCode of city.jmaAreaCodes) {
      for (const family of report.families) {
        const storedState = await findWarningState(transaction, areaCode, family.id);
        const reportedState = getReportedState(report, areaCode, family, storedState);
        if (!reportedState) continue;
        if (storedState && report.createdAt <= storedState.lastReportCreatedAt) {
          if (outcome !== 'applied') outcome = 'not_newer';
          continue;
        }
        outcome = 'applied';

        let noticeId = storedState?.noticeId ?? null;
        const change = findWarningChange(family, storedState, reportedState);
        if (change) {
          const areaName = localizeAreaName(reportedState.areaName, city.name);
          const input = buildWeatherNotice({ report, family, change, areaCode, areaName });
          pendingNotices.push({ input, previousNoticeId: noticeId });
          noticeId = input.id;
        }
        await saveWarningState(transaction, {
          areaCode,
          familyId: family.id,
          ...reportedState,
          editorialOffice: report.editorialOffice,
          lastReportCreatedAt: report.createdAt,
          noticeId,
          publisherTokenId: options.publisher.tokenId,
        });
      }
    }
    return { outcome, notices: await appendAutomaticNotices(noticeTransaction, pendingNotices) };
  });
}
