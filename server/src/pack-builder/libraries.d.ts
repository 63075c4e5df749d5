// Declarations for the parts that the builder uses of packages that ship no usable types.

declare module 'gdal3.js/node.js' {
  export interface Dataset {
    path: string;
  }

  export interface Gdal {
    open(file: string, openOptions: string[]): Promise<{ datasets: [Dataset] }>;
    ogr2ogr(dataset: Dataset, options: string[], outputName: string): Promise<{ local: string }>;
    getFileBytes(file: string): Promise<Uint8Array>;
    close(dataset: Dataset): Promise<void>;
    Module: { FS: { unlink(file: string): void } };
  }

  export default function initGdalJs(config: {
    path: string;
    env: Record<string, string>;
    errorHandler: (message: string) => void;
  }): Promise<Gdal>;
}

declare module 'vt-pbf' {
  import type { LegacyTile } from 'geojson-vt';

  export function fromGeojsonVt(
    layers: Record<string, LegacyTile>,
    options: { version: number },
  ): Uint8Array;
}

declare module '@mapnik/mapnik' {
  type Callback<Result> = (error: Error | null, result: Result) => void;

  namespace mapnik {
    class Palette {
      constructor(colours: Buffer, type: 'rgb' | 'rgba');
    }

    interface Pixel {
      r: number;
      g: number;
      b: number;
      a: number;
    }

    interface ImageView {
      isSolidSync(): boolean;
      getPixel(x: number, y: number, options: { get_color: true }): Pixel;
      encode(format: string, options: { palette: Palette }, callback: Callback<Buffer>): void;
    }

    class Image {
      static fromBufferSync(width: number, height: number, pixels: Buffer): Image;
      view(x: number, y: number, width: number, height: number): ImageView;
    }

    class Map {
      constructor(width: number, height: number);
      extent: number[];
      clear(): void;
      resize(width: number, height: number): void;
      fromString(
        xml: string,
        options: { base: string; strict: boolean },
        callback: Callback<Map>,
      ): void;
      render(image: Image, options: { scale: number }, callback: Callback<Image>): void;
    }

    const settings: { paths: { input_plugins: string } };
    function registerDatasource(file: string): boolean;
    function registerFonts(directory: string): boolean;
  }

  export default mapnik;
}
