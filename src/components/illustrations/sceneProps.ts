import type { IllustrationColors } from '@/theme/illustrationColors';

/** A scene draws in a 200-unit square, which Illustration clips to a circle. */
export interface SceneProps {
  colors: IllustrationColors;
}

/** A part of a scene, centred on (`x`, `y`). */
export interface ScenePartProps extends SceneProps {
  x: number;
  y: number;
  scale?: number;
}
