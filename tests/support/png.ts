import { crc32, deflateSync } from 'node:zlib';

function buildChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** A black, square, 8-bit greyscale PNG. A `rowCount` below `sidePixels` damages the image. */
export function buildPng(sidePixels: number, rowCount = sidePixels): Buffer {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(sidePixels, 0);
  header.writeUInt32BE(sidePixels, 4);
  header.writeUInt8(8, 8);
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    buildChunk('IHDR', header),
    buildChunk('IDAT', deflateSync(Buffer.alloc((sidePixels + 1) * rowCount))),
    buildChunk('IEND', Buffer.alloc(0)),
  ]);
}
