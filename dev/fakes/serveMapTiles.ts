// Stands in for Mapbox: an endless, invented street grid that lines up across tiles and zoom levels.
import { createHash } from "node:crypto";
import type { FastifyInstance } from "fastify";
import sharp from "sharp";
import { z } from "zod";

export const mapTilePathTemplate = "/dev/tiles/{z}/{x}/{y}";

const tilePixels = 1024;
/** The zoom level at which one city block fills a tile: about 114 m in Chicago. */
const blockZoom = 18;
/** Further out, blocks are drawn larger than life, so that a tile holds at most 16 × 16. */
const maxZoomDifference = 4;
const blocksPerAvenue = 4;

const palette = {
  street: "#ffffff",
  avenue: "#fde9b0",
  land: "#eeebe4",
  building: "#dfdad0",
  park: "#c9e6b8"
};

const indexSchema = z.coerce.number().int().min(0);
const tileSchema = z.object({ zoom: indexSchema.max(22), x: indexSchema, y: indexSchema });
type Tile = z.output<typeof tileSchema>;

function drawRectangle(x: number, y: number, width: number, height: number, fill: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
}

/** Draws one block in a 100 × 100 box, with its streets on the top and left edges. */
function drawBlock(column: number, row: number): string {
  const randomBytes = createHash("sha256").update(`${column},${row}`).digest();
  const isPark = randomBytes.readUInt8(0) < 20;
  const buildings = [0, 1, 2, 3].map((lotIndex) =>
    drawRectangle(
      19 + (lotIndex % 2) * 40,
      19 + Math.floor(lotIndex / 2) * 40,
      22 + (randomBytes.readUInt8(1 + lotIndex) % 15),
      22 + (randomBytes.readUInt8(5 + lotIndex) % 15),
      palette.building
    )
  );
  return [
    column % blocksPerAvenue === 0 ? drawRectangle(0, 0, 14, 100, palette.avenue) : "",
    row % blocksPerAvenue === 0 ? drawRectangle(0, 0, 100, 14, palette.avenue) : "",
    drawRectangle(14, 14, 86, 86, isPark ? palette.park : palette.land),
    ...(isPark ? [] : buildings)
  ].join("");
}

function drawTile({ zoom, x, y }: Tile): string {
  const blocksPerTile = 2 ** Math.min(blockZoom - zoom, maxZoomDifference);
  const [left, top] = [x * blocksPerTile, y * blocksPerTile];
  const offsets = Array.from({ length: Math.ceil(blocksPerTile) }, (_, index) => index);
  const blocks = offsets.flatMap((columnOffset) =>
    offsets.map((rowOffset) => {
      const block = drawBlock(Math.floor(left) + columnOffset, Math.floor(top) + rowOffset);
      return `<g transform="translate(${columnOffset * 100} ${rowOffset * 100})">${block}</g>`;
    })
  );
  const viewBox = [left % 1, top % 1, blocksPerTile, blocksPerTile].map((value) => value * 100).join(" ");
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${tilePixels}" height="${tilePixels}" viewBox="${viewBox}">${blocks.join("")}</svg>`;
}

export function serveMapTiles(app: FastifyInstance): void {
  app.get<{ Params: Tile }>(
    "/dev/tiles/:zoom/:x/:y",
    { schema: { params: tileSchema } },
    async ({ params }, reply) => {
      const image = await sharp(Buffer.from(drawTile(params)))
        .flatten({ background: palette.street })
        .png()
        .toBuffer();
      return reply.type("image/png").header("cache-control", "max-age=86400").send(image);
    }
  );
}
