import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text } from 'react-native-svg';

import type { DepthRange } from '@/domain/hazards/floodDepth';
import { useTheme } from '@/hooks/useTheme';
import { fontFamilies } from '@/theme';
import { FLOOD_WATER_COLOR } from '@/theme/floodColors';

const WIDTH = 324;
const HEIGHT = 148;
const GROUND_Y = 142;
const WATER_WIDTH = 240;
const WAVE_COUNT = 8;
const HOUSE_CENTER_X = 132;
const HOUSE_HEIGHT_M = 8;
const HEADROOM_FACTOR = 1.08;
/** A class with no upper bound is drawn this much deeper than its lower bound. */
const OPEN_RANGE_FACTOR = 1.4;

function createWaterPath(surfaceY: number): string {
  const waveWidth = WATER_WIDTH / WAVE_COUNT;
  const waves = ` t ${waveWidth} 0`.repeat(WAVE_COUNT - 1);
  return `M 0 ${surfaceY} q ${waveWidth / 2} -4 ${waveWidth} 0${waves} V ${GROUND_Y} H 0 Z`;
}

interface FloodDepthDiagramProps {
  range: DepthRange;
}

/** A two-storey house and an adult, to scale with the water. The adjacent text says the same. */
export function FloodDepthDiagram({ range: { minM, maxM } }: FloodDepthDiagramProps): ReactElement {
  const { colors } = useTheme();
  const surfaceM = maxM ?? minM * OPEN_RANGE_FACTOR;
  const unitsPerM = GROUND_Y / (Math.max(HOUSE_HEIGHT_M, surfaceM) * HEADROOM_FACTOR);
  const getDepthY = (depthM: number): number => GROUND_Y - depthM * unitsPerM;
  const labelledDepthsM = [maxM, minM].filter((depthM): depthM is number => Boolean(depthM));

  return (
    <View aria-hidden style={styles.diagram}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {/* In this group the unit is the metre, and y points up from the ground. */}
        <G transform={`translate(${HOUSE_CENTER_X} ${GROUND_Y}) scale(${unitsPerM} ${-unitsPerM})`}>
          <G stroke={colors.primary} strokeWidth={2 / unitsPerM} strokeLinejoin="round">
            <Path d="M -3.6 0 V 5.8 H 3.6 V 0 Z M -3.6 3 H 3.6" fill={colors.background} />
            <Path d="M -4.3 5.8 L 0 8 L 4.3 5.8 Z" fill={colors.primary} />
          </G>
          <G fill={colors.controlBorder}>
            <Rect x={-2.5} y={3.8} width={1.7} height={1.2} rx={0.15} />
            <Rect x={0.8} y={3.8} width={1.7} height={1.2} rx={0.15} />
            <Rect x={-2.5} y={1.1} width={1.7} height={1.2} rx={0.15} />
            <Rect x={1} y={0.1} width={1.3} height={2.2} rx={0.15} />
          </G>
          <Circle cx={-5.9} cy={1.5} r={0.22} fill={colors.primary} />
          <Path
            d="M -6.04 0.12 V 1.08 H -5.76 V 0.12 M -5.9 1.08 V 0.7 M -6.1 1.08 L -6.3 0.7 M -5.7 1.08 L -5.5 0.7"
            fill="none"
            stroke={colors.primary}
            strokeWidth={0.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>

        <G fill={FLOOD_WATER_COLOR}>
          <Path d={createWaterPath(getDepthY(surfaceM))} fillOpacity={0.34} />
          <Rect
            y={getDepthY(minM)}
            width={WATER_WIDTH}
            height={minM * unitsPerM}
            fillOpacity={0.24}
          />
        </G>
        <Line
          x2={WIDTH}
          y1={GROUND_Y}
          y2={GROUND_Y}
          stroke={colors.controlBorder}
          strokeWidth={2}
        />

        {labelledDepthsM.map((depthM, index) => (
          <Fragment key={depthM}>
            <Path
              d={`M ${WATER_WIDTH} ${getDepthY(depthM)} h 24`}
              stroke={colors.textSecondary}
              strokeDasharray="3 3"
            />
            <Text
              x={WATER_WIDTH + 30}
              y={getDepthY(depthM) + 4}
              fontSize={15}
              fontFamily={fontFamilies.en[index === 0 ? 'bold' : 'regular']}
              fill={index === 0 ? colors.text : colors.textSecondary}>
              {`${depthM.toFixed(1)} m`}
            </Text>
          </Fragment>
        ))}
        {maxM === null && (
          <Path
            d={`M ${WATER_WIDTH + 48} ${getDepthY(minM) - 15} v -18 m -6 6 l 6 -6 l 6 6`}
            fill="none"
            stroke={colors.text}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { width: '100%', maxWidth: 400, aspectRatio: WIDTH / HEIGHT, alignSelf: 'center' },
});
