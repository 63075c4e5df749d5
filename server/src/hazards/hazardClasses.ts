import type { LegendEntry } from '../datapack/manifest.schemas.js';
import type { HazardLayerId } from './hazards.schemas.js';

export interface HazardClass extends LegendEntry {
  /** Severity from 0 to 5. Where zones overlap, the highest level applies. */
  level: number;
}

function createSedimentClasses(level: number, colour: string): HazardClass[] {
  return [
    { value: 'steep_slope', level, colour, label: '急傾斜地の崩壊' },
    { value: 'debris_flow', level, colour, label: '土石流' },
    { value: 'landslide', level, colour, label: '地すべり' },
  ];
}

export const ACTIVE_FAULT_CLASS: HazardClass = {
  value: 'active_fault',
  level: 3,
  colour: '#5B2A86',
  label: '活断層',
};

/** Older flood maps have one open-ended class in place of the three classes above 5 m. */
const OPEN_ENDED_DEPTH = '5+';
const GRADED_DEPTHS = ['5-10', '10-20', '20+'];

/** The classes of each layer in ascending level order, which is also the drawing order. */
export const HAZARD_CLASSES: Record<HazardLayerId, HazardClass[]> = {
  sediment_warning: createSedimentClasses(3, '#FAE600'),
  sediment_special: createSedimentClasses(5, '#FA2800'),
  inundation: [
    { value: '0-0.5', level: 0, colour: '#F7F5A9', label: '0.5 m未満' },
    { value: '0.5-3', level: 1, colour: '#FFD8C0', label: '0.5〜3.0 m' },
    { value: '3-5', level: 2, colour: '#FFB7B7', label: '3.0〜5.0 m' },
    { value: '5-10', level: 3, colour: '#FF9191', label: '5.0〜10.0 m' },
    { value: OPEN_ENDED_DEPTH, level: 3, colour: '#FF9191', label: '5.0 m以上' },
    { value: '10-20', level: 4, colour: '#F285C9', label: '10.0〜20.0 m' },
    { value: '20+', level: 5, colour: '#DC7ADC', label: '20.0 m以上' },
  ],
  seismic_intensity: [
    { value: '4', level: 0, colour: '#FAE696', label: '震度4' },
    { value: '5-', level: 1, colour: '#FFE600', label: '震度5弱' },
    { value: '5+', level: 2, colour: '#FF9900', label: '震度5強' },
    { value: '6-', level: 3, colour: '#FF2800', label: '震度6弱' },
    { value: '6+', level: 4, colour: '#A50021', label: '震度6強' },
    { value: '7', level: 5, colour: '#B40068', label: '震度7' },
  ],
  liquefaction: [
    { value: 'very_low', level: 0, colour: '#BFE0F2', label: 'かなり低い' },
    { value: 'low', level: 1, colour: '#F7E58A', label: '低い' },
    { value: 'high', level: 2, colour: '#F59E4B', label: '高い' },
    { value: 'very_high', level: 3, colour: '#D1392B', label: '極めて高い' },
  ],
  active_fault: [ACTIVE_FAULT_CLASS],
};

export function findHazardClass(layerId: HazardLayerId, value: string): HazardClass | undefined {
  return HAZARD_CLASSES[layerId].find((hazardClass) => hazardClass.value === value);
}

export function listHazardValues(layerId: HazardLayerId): string[] {
  return HAZARD_CLASSES[layerId].map(({ value }) => value);
}

/** Returns the layer's whole scale. Above 5 m of depth, it is the scale that the data uses. */
export function createLegend(layerId: HazardLayerId, usedValues: Set<string>): LegendEntry[] {
  const otherScaleDepths = usedValues.has(OPEN_ENDED_DEPTH) ? GRADED_DEPTHS : [OPEN_ENDED_DEPTH];
  const optionalValues = layerId === 'inundation' ? otherScaleDepths : [];
  return HAZARD_CLASSES[layerId]
    .filter(({ value }) => usedValues.has(value) || !optionalValues.includes(value))
    .map(({ value, colour, label }) => ({ value, colour, label }));
}
