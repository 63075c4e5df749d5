import { type Coords, type DoneCallback, GridLayer } from 'leaflet';

import { MAX_TILE_ZOOM, TILE_SIZE_PX } from '@/constants/mapZoom';
import type { FileService } from '@/services/file.service';
import type { MapTileLayer } from '@/types/map';

/** How many zoom levels the native base layer searches for the parent of a missing tile. */
const MAX_PARENT_DEPTH = 3;

/** Draws the tiles of an installed pack from the file stand-in. */
export class PackTileLayer extends GridLayer {
  private readonly files: FileService;
  private readonly source: MapTileLayer;

  constructor(files: FileService, source: MapTileLayer, zIndex: number) {
    super({ opacity: source.opacity, zIndex, maxNativeZoom: MAX_TILE_ZOOM });
    this.files = files;
    this.source = source;
  }

  protected override createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = TILE_SIZE_PX;
    canvas.height = TILE_SIZE_PX;
    this.drawTile(canvas, coords).then(
      () => done(undefined, canvas),
      (error: Error) => done(error, canvas),
    );
    return canvas;
  }

  private async drawTile(canvas: HTMLCanvasElement, { x, y, z }: Coords): Promise<void> {
    const isBase = this.source.kind === 'base';
    for (let depth = 0; depth <= (isBase ? MAX_PARENT_DEPTH : 0); depth += 1) {
      const tilePath = `${z - depth}/${x >> depth}/${y >> depth}${isBase ? '' : '.png'}`;
      const bytes = await this.files.readBytes(`${this.source.directoryPath}/${tilePath}`);
      if (bytes === null) continue;

      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const scale = 2 ** depth;
      const sizePx = TILE_SIZE_PX * scale;
      canvas
        .getContext('2d')
        ?.drawImage(
          image,
          -(x % scale) * TILE_SIZE_PX,
          -(y % scale) * TILE_SIZE_PX,
          sizePx,
          sizePx,
        );
      image.close();
      return;
    }
  }
}
