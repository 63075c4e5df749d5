import type { ReactElement } from 'react';

const VANISHING_POINT = { x: 195, y: 500 };
const FOCAL_LENGTH = 340;
const EYE_HEIGHT_M = 2.4;
const ROAD_HALF_WIDTH_M = 3;
const FACADE_OFFSET_M = 4.6;
const FLOOR_HEIGHT_M = 3;
const WINDOW_SPACING_M = 2.5;

/** Metres to the right of the camera, above the ground and ahead. */
type Point3D = [number, number, number];

interface Building {
  side: -1 | 1;
  nearM: number;
  farM: number;
  floorCount: number;
  color: string;
}

// Farthest first, which is the drawing order.
const BUILDINGS: Building[] = [
  { side: -1, nearM: 42, farM: 90, floorCount: 3, color: '#7189A3' },
  { side: 1, nearM: 46, farM: 90, floorCount: 4, color: '#7189A3' },
  { side: -1, nearM: 24, farM: 40, floorCount: 3, color: '#5A708A' },
  { side: 1, nearM: 27, farM: 44, floorCount: 2, color: '#5F7690' },
  { side: -1, nearM: 14, farM: 23, floorCount: 2, color: '#4C6078' },
  { side: 1, nearM: 16, farM: 26, floorCount: 3, color: '#4C6078' },
  { side: -1, nearM: 5, farM: 13, floorCount: 3, color: '#3E4F64' },
  { side: 1, nearM: 5, farM: 15, floorCount: 3, color: '#3E4F64' },
];
const LANE_MARK_DISTANCES_M = [2.5, 5.5, 8.5, 11.5, 14.5, 17.5, 20.5, 23.5, 26.5];

function projectPoints(points: Point3D[]): string {
  return points
    .map(([rightM, upM, aheadM]) => [
      VANISHING_POINT.x + (FOCAL_LENGTH * rightM) / aheadM,
      VANISHING_POINT.y - (FOCAL_LENGTH * (upM - EYE_HEIGHT_M)) / aheadM,
    ])
    .join(' ');
}

function projectGround(halfWidthM: number, nearM: number, farM: number): string {
  return projectPoints([
    [-halfWidthM, 0, nearM],
    [halfWidthM, 0, nearM],
    [halfWidthM, 0, farM],
    [-halfWidthM, 0, farM],
  ]);
}

/** A vertical rectangle, given by a bottom corner and the opposite top corner. */
function projectWall(bottom: Point3D, top: Point3D): string {
  return projectPoints([bottom, [bottom[0], top[1], bottom[2]], top, [top[0], bottom[1], top[2]]]);
}

function projectWindows({ side, nearM, farM, floorCount }: Building): string[] {
  const rightM = side * FACADE_OFFSET_M;
  const windows: string[] = [];
  for (let floorIndex = 0; floorIndex < floorCount; floorIndex += 1) {
    const sillM = floorIndex * FLOOR_HEIGHT_M + 1;
    for (let aheadM = nearM + 0.7; aheadM + 1.5 < farM; aheadM += WINDOW_SPACING_M) {
      windows.push(projectWall([rightM, sillM, aheadM], [rightM, sillM + 1.2, aheadM + 1.4]));
    }
  }
  return windows;
}

function renderBuilding(building: Building): ReactElement {
  const { side, nearM, farM, floorCount, color } = building;
  const corner: Point3D = [side * FACADE_OFFSET_M, 0, nearM];
  const heightM = floorCount * FLOOR_HEIGHT_M;
  return (
    <g key={side * nearM} fill={color}>
      <polygon
        points={projectWall(corner, [side * 30, heightM, nearM])}
        filter="brightness(0.88)"
      />
      <polygon points={projectWall(corner, [corner[0], heightM, farM])} />
      {projectWindows(building).map((points) => (
        <polygon key={points} points={points} fill="#C9DCEF" opacity={0.28} />
      ))}
    </g>
  );
}

/** What the camera stand-in sees: a street in one-point perspective. */
export function StreetScene(): ReactElement {
  return (
    <svg
      className="street-scene"
      viewBox="0 0 390 844"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden>
      <rect y={VANISHING_POINT.y} width={390} height={400} fill="#6F7B89" />
      <polygon points={projectGround(ROAD_HALF_WIDTH_M, 1, 500)} fill="#AEB6BF" />
      <polygon points={projectGround(ROAD_HALF_WIDTH_M - 0.1, 1, 500)} fill="#566270" />
      {LANE_MARK_DISTANCES_M.map((aheadM) => (
        <polygon key={aheadM} points={projectGround(0.04, aheadM, aheadM + 1.5)} fill="#AEB6BF" />
      ))}
      {BUILDINGS.map(renderBuilding)}
    </svg>
  );
}
