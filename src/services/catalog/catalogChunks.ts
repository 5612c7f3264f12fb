import { z } from 'zod';

import { splitIntoBatches } from '../../utils/batches';
import { timestampSchema } from '../../utils/timestamps';
import type { RecordStorage } from '../storage/createRecordStorage';
import type { RecordFormat } from '../storage/recordFormat';
import { catalogProductSchema, type Catalog } from './catalogSchema';
import { precautionSchema } from './precautionSchema';

/** About 80 kB a chunk. Android cannot read back a value above 2 MB. */
const RECORDS_PER_CHUNK = 150;
const CHUNK_KEY_PREFIX = 'catalogChunk:';

const CHUNK_FORMAT = {
  name: 'catalogChunk',
  version: 1,
  schema: z.object({
    products: z.array(catalogProductSchema),
    precautions: z.array(precautionSchema),
  }),
};

const chunkPointerSchema = z.object({ catalogVersion: z.int(), chunkCount: z.int().positive() });
const manifestSchema = z.object({
  download: chunkPointerSchema.nullable(),
  lastCheckedAt: timestampSchema.nullable(),
});

type ChunkPointer = z.infer<typeof chunkPointerSchema>;
export type CatalogManifest = z.infer<typeof manifestSchema>;

export const CATALOG_MANIFEST_FORMAT: RecordFormat<CatalogManifest> = {
  name: 'catalogManifest',
  version: 1,
  schema: manifestSchema,
};

function getChunkKey(catalogVersion: number, chunkIndex: number): string {
  return `${CHUNK_KEY_PREFIX}${catalogVersion}:${chunkIndex}`;
}

function listChunkKeys({ catalogVersion, chunkCount }: ChunkPointer): string[] {
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(catalogVersion, index));
}

/** Writes under keys that include the version, leaving the copy in use intact. Null on failure. */
export async function writeCatalogChunks(
  storage: RecordStorage,
  catalog: Catalog,
): Promise<ChunkPointer | null> {
  const chunks = [
    ...splitIntoBatches(catalog.products, RECORDS_PER_CHUNK).map((products) => ({
      products,
      precautions: [],
    })),
    ...splitIntoBatches(catalog.precautions, RECORDS_PER_CHUNK).map((precautions) => ({
      products: [],
      precautions,
    })),
  ];
  for (const [index, chunk] of chunks.entries()) {
    const result = await storage.writeRecord(
      CHUNK_FORMAT,
      getChunkKey(catalog.catalogVersion, index),
      chunk,
    );
    if (result.kind !== 'saved') return null;
  }
  return { catalogVersion: catalog.catalogVersion, chunkCount: chunks.length };
}

/** Returns null unless every chunk is readable. */
export async function readCatalogChunks(
  storage: RecordStorage,
  pointer: ChunkPointer,
): Promise<Catalog | null> {
  const catalog: Catalog = {
    catalogVersion: pointer.catalogVersion,
    products: [],
    precautions: [],
  };
  for (const key of listChunkKeys(pointer)) {
    const result = await storage.readRecord(CHUNK_FORMAT, key);
    if (result.kind !== 'found') return null;
    catalog.products.push(...result.record.products);
    catalog.precautions.push(...result.record.precautions);
  }
  return catalog;
}

/** Removes every chunk that `pointer` does not refer to. */
export async function removeStaleChunks(
  storage: RecordStorage,
  pointer: ChunkPointer | null,
): Promise<void> {
  const currentKeys = pointer ? listChunkKeys(pointer) : [];
  for (const key of (await storage.listKeys(CHUNK_KEY_PREFIX)) ?? []) {
    if (!currentKeys.includes(key)) await storage.removeRecord(key);
  }
}
