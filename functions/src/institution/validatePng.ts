import { crc32, inflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
/** A chunk's length, type and checksum fields. */
const CHUNK_OVERHEAD_BYTES = 12;
const PALETTE_COLOR_TYPE = 3;
const MAX_FILTER_TYPE = 4;
const CHANNEL_COUNT_BY_COLOR_TYPE: Record<number, number> = { 0: 1, 2: 3, 3: 1, 4: 2, 6: 4 };

interface Chunk {
  type: string;
  data: Buffer;
}

function readChunks(content: Buffer): Chunk[] {
  const chunks: Chunk[] = [];
  for (let offset = SIGNATURE.length; chunks.at(-1)?.type !== 'IEND';) {
    const dataLength = content.readUInt32BE(offset);
    const body = content.subarray(offset + 4, offset + 8 + dataLength);
    if (crc32(body) !== content.readUInt32BE(offset + 8 + dataLength)) {
      throw new Error(`chunk at offset=${offset} has a wrong checksum`);
    }
    chunks.push({ type: body.toString('latin1', 0, 4), data: body.subarray(4) });
    offset += dataLength + CHUNK_OVERHEAD_BYTES;
  }
  return chunks;
}

/**
 * Throws unless `content` is a complete, non-interlaced PNG of at most `maxSidePixels` a side. The
 * pixel data is checked too, because pdfkit throws outside any promise on a damaged image.
 */
export function validatePng(content: Buffer, maxSidePixels: number): void {
  if (!content.subarray(0, SIGNATURE.length).equals(SIGNATURE)) {
    throw new Error('content has no PNG signature');
  }
  const chunks = readChunks(content);
  const [header] = chunks;
  if (header?.type !== 'IHDR') throw new Error(`first chunk has type=${header?.type}`);
  const width = header.data.readUInt32BE(0);
  const height = header.data.readUInt32BE(4);
  const bitDepth = header.data.readUInt8(8);
  const colorType = header.data.readUInt8(9);
  const isInterlaced = header.data.readUInt8(12) !== 0;
  if (Math.min(width, height) < 1 || Math.max(width, height) > maxSidePixels) {
    throw new Error(`width=${width} or height=${height} is outside 1..${maxSidePixels}`);
  }
  const channelCount = CHANNEL_COUNT_BY_COLOR_TYPE[colorType];
  const lacksPalette =
    colorType === PALETTE_COLOR_TYPE && !chunks.some(({ type }) => type === 'PLTE');
  if (!channelCount || lacksPalette || isInterlaced || ![1, 2, 4, 8, 16].includes(bitDepth)) {
    throw new Error(
      `unsupported colorType=${colorType} bitDepth=${bitDepth} isInterlaced=${isInterlaced}`,
    );
  }

  // Each row starts with one byte that names its filter.
  const rowSizeBytes = 1 + Math.ceil((width * channelCount * bitDepth) / 8);
  const compressedRows = chunks.filter(({ type }) => type === 'IDAT').map(({ data }) => data);
  const rows = inflateSync(Buffer.concat(compressedRows), {
    maxOutputLength: rowSizeBytes * height,
  });
  if (rows.length < rowSizeBytes * height)
    throw new Error(`pixel data ends at byte=${rows.length}`);
  for (let rowIndex = 0; rowIndex < height; rowIndex += 1) {
    if (rows.readUInt8(rowIndex * rowSizeBytes) > MAX_FILTER_TYPE) {
      throw new Error(`rowIndex=${rowIndex} has an unknown filter`);
    }
  }
}
