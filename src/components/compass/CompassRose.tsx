import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Line, Svg, Text } from 'react-native-svg';

import { useLanguage } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { fontFamilies } from '@/theme';
import { compassColors } from '@/theme/guidanceColors';

/** The origin is the centre of the dial. */
export const DIAL_VIEW_BOX = '-160 -160 320 320';

const TICK_ANGLES_DEG = Array.from({ length: 72 }, (_, index) => index * 5);
const MAJOR_TICK_INTERVAL_DEG = 30;
const CARDINAL_POINTS = ['n', 'e', 's', 'w'] as const;

/** The ticks and the cardinal points, with north up. */
export const CompassRose = memo(function CompassRose(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fontFamily = fontFamilies[useLanguage()].bold;

  return (
    <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
      <Circle r={110} fill={compassColors.face} />
      {TICK_ANGLES_DEG.map((angleDeg) => {
        const isMajor = angleDeg % MAJOR_TICK_INTERVAL_DEG === 0;
        return (
          <Line
            key={angleDeg}
            y1={-158}
            y2={isMajor ? -144 : -151}
            stroke={isMajor ? compassColors.majorTick : compassColors.minorTick}
            strokeWidth={isMajor ? 2 : 1.5}
            strokeLinecap="round"
            transform={`rotate(${angleDeg})`}
          />
        );
      })}
      {CARDINAL_POINTS.map((point, index) => (
        <Text
          key={point}
          y={-120}
          textAnchor="middle"
          fontFamily={fontFamily}
          fontSize={19}
          fill={point === 'n' ? compassColors.north : colors.textSecondary}
          transform={`rotate(${index * 90})`}>
          {t(`common.shortCompassPoints.${point}`)}
        </Text>
      ))}
    </Svg>
  );
});
