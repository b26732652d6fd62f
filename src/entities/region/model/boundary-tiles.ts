import { decodeIntegers, decodeZigzag } from '../lib/integer-codec';
import { memoizeByIndex } from '../lib/memoize-by-index';
import { LIST_SEPARATOR } from './map-data';

/** A decision tree over one tile. A leaf is a region index; the region count means open sea. */
export type BoundaryNode = number | BoundarySplit;

interface BoundarySplit {
  /** Alternating x and y in boundary units from the south-west corner of the tile. Even-odd fill. */
  rings: Int16Array[];
  inside: BoundaryNode;
  outside: BoundaryNode;
}

/** The edges that a ray cast eastward from within a cell may cross, as x1, y1, x2, y2. */
interface CellEdges {
  edges: number[];
  mayCrossCell: boolean;
}

function decodeTile(text: string): BoundaryNode {
  const values = decodeIntegers(text);
  let cursor = 0;

  function readRing(step: number): Int16Array {
    const ring = new Int16Array(values[cursor++] * 2);
    for (let offset = 0, x = 0, y = 0; offset < ring.length; offset += 2) {
      ring[offset] = x += decodeZigzag(values[cursor++]) * step;
      ring[offset + 1] = y += decodeZigzag(values[cursor++]) * step;
    }
    return ring;
  }

  function readNode(): BoundaryNode {
    const ringCount = values[cursor++];
    if (ringCount === 0) return values[cursor++];
    const step = values[cursor++];
    const rings: Int16Array[] = [];
    while (rings.length < ringCount) rings.push(readRing(step));
    return { rings, inside: readNode(), outside: readNode() };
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

export function findCellEdges(
  rings: readonly Int16Array[],
  west: number,
  south: number,
  size: number
): CellEdges {
  const east = west + size;
  const north = south + size;
  const edges: number[] = [];
  let mayCrossCell = false;
  for (let ringIndex = 0; ringIndex < rings.length; ringIndex++) {
    const ring = rings[ringIndex];
    const { length } = ring;
    let y2 = ring[length - 1];
    for (let offset = 1; offset < length; offset += 2) {
      const y1 = y2;
      y2 = ring[offset];
      if (y1 < south ? y2 < south : y1 > north && y2 > north) continue;
      const x1 = ring[offset === 1 ? length - 2 : offset - 3];
      const x2 = ring[offset - 1];
      if (x1 < west && x2 < west) continue;
      edges.push(x1, y1, x2, y2);
      if (x1 <= east || x2 <= east) mayCrossCell = true;
    }
  }
  return { edges, mayCrossCell };
}

export function isInsideEdges(
  edges: readonly number[],
  x: number,
  y: number
): boolean {
  let isInside = false;
  for (let offset = 0; offset < edges.length; offset += 4) {
    const y1 = edges[offset + 1];
    const y2 = edges[offset + 3];
    if (y1 > y === y2 > y) continue;
    const x1 = edges[offset];
    if (x < x1 + ((edges[offset + 2] - x1) * (y - y1)) / (y2 - y1))
      isInside = !isInside;
  }
  return isInside;
}
