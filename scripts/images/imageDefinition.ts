export interface ImageDefinition {
  /** Relative to `assets/`, without an extension. */
  outputPath: string;
  /** An SVG document with `width` and `height`. Text may use the fonts in generateImages.ts. */
  svg: string;
  /** Each scale above 1 is written with React Native's `@2x` style suffix. */
  scales: number[];
}
