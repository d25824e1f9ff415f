import fc from "fast-check";
import sharp from "sharp";
import { expect, it } from "vitest";
import { paint } from "../../src/services/print/canvas";

const canvasOf = (width: number, height: number, grey: number) => ({
  data: Buffer.alloc(width * height * 3, grey),
  width,
  height,
});
const byte = fc.integer({ min: 0, max: 255 });

it("lays a colour over what is beneath by its alpha", () => {
  fc.assert(
    fc.property(fc.tuple(byte, byte, byte), byte, byte, (colour, alpha, beneath) => {
      const canvas = canvasOf(3, 3, beneath);
      const data = Buffer.alloc(16, Buffer.of(...colour, alpha));
      paint(canvas, { data, width: 2, height: 2, channels: 4 }, { ...canvas, x: 0, y: 0 });
      canvas.data.forEach((value, at) => {
        const exact = (colour[at % 3]! * alpha + beneath * (255 - alpha)) / 255;
        expect(Math.abs(value - exact)).toBeLessThan(2);
      });
    }),
    { seed: 1, examples: [[[255, 255, 255], 128, 255]] },
  );
});

it("keeps the colour of clear pixels out of a line's edge", () => {
  const canvas = canvasOf(8, 1, 255);
  const data = Buffer.of(255, 0, 0, 255, 0, 0, 0, 0);
  paint(canvas, { data, width: 2, height: 1, channels: 4 }, { ...canvas, x: 0, y: 0 });
  expect(Math.min(...canvas.data.filter((_, at) => at % 3 === 0))).toBeGreaterThan(252);
});

it("covers the canvas with tiles that meet between pixels and reach over its edges", () => {
  const offset = fc.double({ min: -30, max: 0, noNaN: true });
  fc.assert(
    fc.property(offset, offset, fc.double({ min: 3, max: 30, noNaN: true }), (left, top, side) => {
      const canvas = canvasOf(20, 20, 255);
      const tile = { data: Buffer.alloc(48, 90), width: 4, height: 4, channels: 3 };
      for (let y = top; y < 50; y += side) {
        for (let x = left; x < 50; x += side)
          paint(canvas, tile, { x, y, width: side, height: side });
      }
      expect(new Set(canvas.data)).toEqual(new Set([90]));
    }),
    { seed: 1 },
  );
});

it("puts each part of a picture where libvips does", async () => {
  const raw = { width: 16, height: 16, channels: 3 } as const;
  const data = Buffer.alloc(16 * 16 * 3).map((_, at) => (at % 3 ? (at / 3) % 16 : at / 48) * 6);
  const canvas = canvasOf(27, 27, 255);
  paint(canvas, { data: Buffer.from(data), ...raw }, { ...canvas, x: 0, y: 0 });
  const theirs = await sharp(data, { raw }).resize(27, 27, { kernel: "linear" }).raw().toBuffer();
  expect(Math.max(...theirs.map((value, at) => Math.abs(value - canvas.data[at]!)))).toBeLessThan(
    4,
  );
});
