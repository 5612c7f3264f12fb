import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from './api/createApiClient';
import { DEFAULT_ENTITLEMENT, ENTITLEMENT_FORMAT, type Entitlement } from './billing/entitlement';
import { CATALOG_MANIFEST_FORMAT, type CatalogManifest } from './catalog/catalogChunks';
import type { Catalog } from './catalog/catalogSchema';
import { CUSTOM_PRODUCT_FORMAT, type CustomProduct } from './catalog/customProducts';
import type { Product } from './catalog/productSchema';
import { RECENT_PRODUCTS_FORMAT } from './catalog/recentProducts';
import type { ProductReference } from './catalog/resolveProducts';
import type { Device } from './device/Device';
import { readRegionOptions, type RegionOptions } from './device/RegionService';
import { FAVORITE_FORMAT, type Favorite } from './favorites/favoriteSchema';
import {
  FEEDBACK_QUEUE_FORMAT,
  FEEDBACK_REPORT_FORMAT,
  type FeedbackReport,
} from './feedback/feedbackSchema';
import { SHEET_PROGRESS_FORMAT, type SheetProgress } from './loads/loadProgressSchema';
import { EMPTY_LOG_FILTER, type LogFilter } from './logs/logFilter';
import type { LocationStatus } from './logs/logLocation';
import { LAST_STARTED_LOG_FORMAT, LOG_FORMAT, type Log } from './logs/logSchema';
import { MIX_FORMAT } from './mix/mixProducts';
import { EMPTY_PROFILE, PROFILE_FORMAT, type Profile } from './settings/profileSchema';
import { DEFAULT_SETTINGS, SETTINGS_FORMAT, type Settings } from './settings/settingsSchema';
import { SHEET_FORMAT, type Sheet } from './sheets/sheetSchema';
import { createCollectionStore, type CollectionStore } from './storage/createCollectionStore';
import { createRecordStorage, type RecordStorage } from './storage/createRecordStorage';
import { createValueStore, type ValueStore } from './storage/createValueStore';

/** All of the app's state and its dependencies. Feature functions take it as their first argument. */
export interface Services {
  device: Device;
  api: ApiClient;
  recordStorage: RecordStorage;

  catalogManifest: ValueStore<CatalogManifest>;
  entitlement: ValueStore<Entitlement>;
  feedbackQueue: ValueStore<string[]>;
  lastStartedLogId: ValueStore<string | null>;
  mix: ValueStore<Product[]>;
  profile: ValueStore<Profile>;
  recentProducts: ValueStore<ProductReference[]>;
  settings: ValueStore<Settings>;

  customProducts: CollectionStore<CustomProduct>;
  favorites: CollectionStore<Favorite>;
  feedbackReports: CollectionStore<FeedbackReport>;
  loadProgress: CollectionStore<SheetProgress>;
  logs: CollectionStore<Log>;
  sheets: CollectionStore<Sheet>;

  /** Null while the bundled catalog is in use. */
  downloadedCatalog: StoreApi<Catalog | null>;
  /** The products of the sheet or record whose product list is being edited. */
  formProducts: StoreApi<Product[]>;
  /** The state of the latest location request, by log id. */
  locationStatuses: StoreApi<Partial<Record<string, LocationStatus>>>;
  logFilter: StoreApi<LogFilter>;
  /** Read at launch and on each foreground. */
  regionOptions: StoreApi<RegionOptions>;
  reminderStatus: StoreApi<'scheduled' | 'denied' | 'failed'>;

  /** Keeps a slow refresh from replacing the catalog, or removing the chunks, of a later one. */
  catalogRefreshMutex: Mutex;
  feedbackFlushMutex: Mutex;
  /** Keeps a flush from seeing a queue entry whose report is still being written. */
  feedbackWriteMutex: Mutex;
  /** Held while a log may become active, so that at most one is. */
  logActivationMutex: Mutex;
}

export function createServices(device: Device, api: ApiClient): Services {
  const storage = createRecordStorage(device.storage);
  return {
    device,
    api,
    recordStorage: storage,

    catalogManifest: createValueStore(storage, CATALOG_MANIFEST_FORMAT, {
      download: null,
      lastCheckedAt: null,
    }),
    entitlement: createValueStore(storage, ENTITLEMENT_FORMAT, DEFAULT_ENTITLEMENT),
    feedbackQueue: createValueStore(storage, FEEDBACK_QUEUE_FORMAT, []),
    lastStartedLogId: createValueStore(storage, LAST_STARTED_LOG_FORMAT, null),
    mix: createValueStore(storage, MIX_FORMAT, []),
    profile: createValueStore(storage, PROFILE_FORMAT, EMPTY_PROFILE),
    recentProducts: createValueStore(storage, RECENT_PRODUCTS_FORMAT, []),
    settings: createValueStore(storage, SETTINGS_FORMAT, DEFAULT_SETTINGS),

    customProducts: createCollectionStore(storage, CUSTOM_PRODUCT_FORMAT),
    favorites: createCollectionStore(storage, FAVORITE_FORMAT),
    feedbackReports: createCollectionStore(storage, FEEDBACK_REPORT_FORMAT),
    loadProgress: createCollectionStore(storage, SHEET_PROGRESS_FORMAT),
    logs: createCollectionStore(storage, LOG_FORMAT),
    sheets: createCollectionStore(storage, SHEET_FORMAT),

    downloadedCatalog: createStore<Catalog | null>(() => null),
    formProducts: createStore<Product[]>(() => []),
    locationStatuses: createStore(() => ({})),
    logFilter: createStore(() => EMPTY_LOG_FILTER),
    regionOptions: createStore(() => readRegionOptions(device.region)),
    reminderStatus: createStore(() => 'scheduled'),

    catalogRefreshMutex: new Mutex(),
    feedbackFlushMutex: new Mutex(),
    feedbackWriteMutex: new Mutex(),
    logActivationMutex: new Mutex(),
  };
}
