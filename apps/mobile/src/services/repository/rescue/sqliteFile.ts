/*
 * Reads table pages straight from the bytes of a database (https://sqlite.org/fileformat.html).
 * SQLite itself cannot reach a row whose root page or schema entry is damaged, and the phone's
 * build has no recovery extension.
 */
import { decodeUtf8 } from '../../files/base64Text';
import type { SqlValue } from '../SqlDriver';

const FILE_HEADER = { signature: 'SQLite format 3\0', size: 100, pageSize: 16, userVersion: 60 };
const PAGE_HEADER = { cellCount: 3, rightChild: 8, leafSize: 8, interiorSize: 12 };
const PAGE_TYPE = { tableInterior: 0x05, tableLeaf: 0x0d };
const SERIAL_TYPE = { null: 0, float: 7, one: 9, firstText: 13 };
/** Indexed by serial type. */
const NUMBER_SIZES = [0, 1, 2, 3, 4, 6, 8, 8, 0, 0];
const DEFAULT_PAGE_SIZE = 4096;
const PAGE_NUMBER_SIZE = 4;
// These two bound the work on a page of garbage. No row of a record comes near either.
const MIN_CELL_SIZE = 4;
const MAX_PAYLOAD_SIZE = 200_000;
/** The zeros of a lost overflow page, and any multi-byte character that they cut short. */
const LOST_TEXT_PATTERN = /([\xc0-\xff][\x80-\xbf]*)?\0.*/s;

/** In this file, a string of bytes has one character per byte. */
function readUnsigned(bytes: string, offset: number, size: number): number {
  let value = 0;
  for (let index = offset; index < offset + size; index++) {
    value = value * 256 + (bytes.charCodeAt(index) || 0);
  }
  return value;
}

function readVarint(bytes: string, offset: number): { value: number; end: number } {
  let value = 0;
  let end = offset;
  let byte: number;
  do {
    byte = bytes.charCodeAt(end++);
    value = value * 128 + (byte & 0x7f);
  } while (byte & 0x80);
  return { value, end };
}

function decodeValue(serialType: number, bytes: string): SqlValue {
  if (serialType >= SERIAL_TYPE.firstText) {
    return decodeUtf8(bytes.includes('\0') ? bytes.replace(LOST_TEXT_PATTERN, '...') : bytes);
  }
  if (serialType === SERIAL_TYPE.null) return null;
  if (serialType === SERIAL_TYPE.one) return 1;
  if (serialType === SERIAL_TYPE.float) {
    return new DataView(Uint8Array.from(bytes, (byte) => byte.charCodeAt(0)).buffer).getFloat64(0);
  }
  const isNegative = bytes.charCodeAt(0) >= 0x80;
  return readUnsigned(bytes, 0, bytes.length) - (isNegative ? 256 ** bytes.length : 0);
}

function decodeRecord(payload: string): SqlValue[] {
  const { value: headerSize, end: firstTypeOffset } = readVarint(payload, 0);
  if (headerSize > payload.length)
    throw new RangeError(`Header size ${headerSize} exceeds payload`);
  const values: SqlValue[] = [];
  let valueOffset = headerSize;
  for (let typeOffset = firstTypeOffset; typeOffset < headerSize;) {
    const { value: serialType, end } = readVarint(payload, typeOffset);
    const size = NUMBER_SIZES[serialType] ?? Math.ceil((serialType - SERIAL_TYPE.firstText) / 2);
    values.push(decodeValue(serialType, payload.slice(valueOffset, valueOffset + size)));
    typeOffset = end;
    valueOffset += size;
  }
  return values;
}

export type SqliteFile = ReturnType<typeof parseSqliteFile>;

export function parseSqliteFile(bytes: string) {
  const hasHeader = bytes.startsWith(FILE_HEADER.signature);
  const pageSize = (hasHeader && readUnsigned(bytes, FILE_HEADER.pageSize, 2)) || DEFAULT_PAGE_SIZE;

  function getPage(pageNumber: number): string {
    return pageNumber < 1 ? '' : bytes.slice((pageNumber - 1) * pageSize, pageNumber * pageSize);
  }

  /** Reads from the page header, which on page 1 follows the file header. */
  function readPageField(pageNumber: number, offset: number, size: number): number {
    const headerOffset = pageNumber === 1 ? FILE_HEADER.size : (pageNumber - 1) * pageSize;
    return readUnsigned(bytes, headerOffset + offset, size);
  }

  function listCellOffsets(pageNumber: number, headerSize: number): number[] {
    const cellCount = readPageField(pageNumber, PAGE_HEADER.cellCount, 2);
    return Array.from({ length: Math.min(cellCount, pageSize / MIN_CELL_SIZE) }, (_, index) =>
      readPageField(pageNumber, headerSize + index * 2, 2)
    );
  }

  /** The number of payload bytes that stay on a leaf page, by the format's formula. */
  function getLocalSize(payloadSize: number): number {
    const maxSize = pageSize - 35;
    if (payloadSize <= maxSize) return payloadSize;
    const minSize = Math.floor(((pageSize - 12) * 32) / 255) - 23;
    const size = minSize + ((payloadSize - minSize) % (pageSize - PAGE_NUMBER_SIZE));
    return size <= maxSize ? size : minSize;
  }

  /** The part of the payload on or after a lost overflow page reads as zeros. */
  function readPayload(page: string, cellOffset: number): string {
    const { value: size, end: rowIdOffset } = readVarint(page, cellOffset);
    if (size > MAX_PAYLOAD_SIZE) throw new RangeError(`Payload size ${size} is over the limit`);
    const start = readVarint(page, rowIdOffset).end;
    const end = start + getLocalSize(size);
    let payload = page.slice(start, end);
    let nextPageNumber = readUnsigned(page, end, PAGE_NUMBER_SIZE);
    while (payload.length < size) {
      const overflowPage = getPage(nextPageNumber).padEnd(pageSize, '\0');
      payload += overflowPage.slice(PAGE_NUMBER_SIZE);
      nextPageNumber = readUnsigned(overflowPage, 0, PAGE_NUMBER_SIZE);
    }
    return payload;
  }

  return {
    /** Null when the header is damaged. */
    userVersion: hasHeader ? readUnsigned(bytes, FILE_HEADER.userVersion, 4) : null,

    /** Every table leaf in the file, whether or not a table still reaches it. */
    leafPageNumbers: Array.from(
      { length: Math.ceil(bytes.length / pageSize) },
      (_, index) => index + 1
    ).filter((pageNumber) => readPageField(pageNumber, 0, 1) === PAGE_TYPE.tableLeaf),

    /** Empty unless the page is an interior table page. */
    listChildPages(pageNumber: number): number[] {
      if (readPageField(pageNumber, 0, 1) !== PAGE_TYPE.tableInterior) return [];
      const page = getPage(pageNumber);
      return [
        ...listCellOffsets(pageNumber, PAGE_HEADER.interiorSize).map((offset) =>
          readUnsigned(page, offset, PAGE_NUMBER_SIZE)
        ),
        readPageField(pageNumber, PAGE_HEADER.rightChild, PAGE_NUMBER_SIZE),
      ];
    },

    /** Returns the column values of each row on a leaf page: none for a row that is damaged. */
    readRows(pageNumber: number): SqlValue[][] {
      const page = getPage(pageNumber);
      return listCellOffsets(pageNumber, PAGE_HEADER.leafSize).map((offset) => {
        try {
          return decodeRecord(readPayload(page, offset));
        } catch {
          return [];
        }
      });
    },
  };
}
