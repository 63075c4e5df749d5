import { coversPoint } from '@/domain/notices/coverage';

import { createPoint, createSquare, TEST_MESH_CODE } from '../../../test/factories/geo';
import { createNotice } from '../../../test/factories/notice';
import { NORTH_MESH_CODE } from '../../../test/factories/watchArea';
import { getNoticeArea } from './noticeArea';

const meshCodes = [TEST_MESH_CODE, NORTH_MESH_CODE];

describe('getNoticeArea', () => {
  it('prefers the polygon to the meshes', () => {
    expect(getNoticeArea(createNotice({ areaGeo: createSquare(), meshCodes }))).toEqual(
      createSquare(),
    );
  });

  it('outlines each mesh and not the gap between them', () => {
    const notice = createNotice({ areaGeo: getNoticeArea(createNotice({ meshCodes })) });

    expect(
      [0, 1000, 2000].map((distanceM) => coversPoint(notice, createPoint(distanceM), null)),
    ).toEqual([true, false, true]);
  });

  it('is null for a city-wide notice', () => {
    expect(getNoticeArea(createNotice())).toBeNull();
  });
});
