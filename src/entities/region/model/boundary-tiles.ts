import { decodeIntegers, decodeZigzag } from '../lib/integer-codec';
import { memoizeByIndex } from '../lib/memoize-by-index';
import type { BoundaryShape } from './boundary-edges';
import { LIST_SEPARATOR } from './map-data';

const EDGES_PER_RUN = 12;

/** A decision tree over one tile. A leaf is a region index; the region count means open sea. */
export type BoundaryNode = number | BoundarySplit;

interface BoundarySplit extends BoundaryShape {
  inside: BoundaryNode;
  outside: BoundaryNode;
}

function appendRuns(
  runs: number[],
  vertices: Int16Array,
  start: number,
  end: number
): void {
  for (let first = start; first < end; first += 2 * EDGES_PER_RUN) {
    const last = Math.min(first + 2 * EDGES_PER_RUN, end);
    let minY = vertices[last + 1];
    let maxY = minY;
    for (let offset = first + 1; offset < last; offset += 2) {
      const y = vertices[offset];
      if (y < minY) minY = y;
      else if (y > maxY) maxY = y;
    }
    runs.push(minY, maxY, first, last);
  }
}

function decodeTile(text: string): BoundaryNode {
  const values = decodeIntegers(text);
  // Shared by all splits. A ring of at least seven values grows by one when it is closed.
  const vertices = new Int16Array(Math.ceil((values.length * 8) / 7));
  let cursor = 0;
  let offset = 0;

  function readRuns(ringCount: number): number[] {
    const step = values[cursor++];
    const runs: number[] = [];
    for (let ring = 0; ring < ringCount; ring++) {
      const start = offset;
      const end = start + values[cursor++] * 2;
      for (let x = 0, y = 0; offset < end; offset += 2) {
        vertices[offset] = x += decodeZigzag(values[cursor++]) * step;
        vertices[offset + 1] = y += decodeZigzag(values[cursor++]) * step;
      }
      vertices[offset++] = vertices[start];
      vertices[offset++] = vertices[start + 1];
      appendRuns(runs, vertices, start, end);
    }
    return runs;
  }

  function readNode(): BoundaryNode {
    const ringCount = values[cursor++];
    if (ringCount === 0) return values[cursor++];
    const runs = readRuns(ringCount);
    return { vertices, runs, inside: readNode(), outside: readNode() };
  }

  return readNode();
}

export function createTileReader(
  rows: readonly string[],
  openSeaIndex: number
): (row: number, column: number) => BoundaryNode {
  const getRow = memoizeByIndex<(string | BoundaryNode)[]>((row) =>
    rows[row].split(LIST_SEPARATOR)
  );
  return (row, column) => {
    const tiles = getRow(row);
    const tile = tiles[column];
    if (typeof tile !== 'string') return tile;
    return (tiles[column] = tile === '' ? openSeaIndex : decodeTile(tile));
  };
}
