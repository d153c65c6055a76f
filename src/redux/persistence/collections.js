import * as v from 'valibot';
import {
  cameraSchema,
  customFilmSchema,
  endedExposureSchema,
  exposureSchema,
  lensSchema,
  planItemSchema,
  queuedFrameSchema,
  settingsSchema,
} from '../records/schemas';

export const FORMAT_VERSION = 1;

export const SETTINGS_ID = 'settings';

/** The slices that are plain arrays of records, with the schema of one record. */
export const LIST_SCHEMAS = {
  films: customFilmSchema,
  cameras: cameraSchema,
  lenses: lensSchema,
  plan: planItemSchema,
  exposures: endedExposureSchema,
};

export const LISTS = Object.keys(LIST_SCHEMAS);

/** All that is stored, by slice name, in the order of saving. */
export const STORED_SCHEMAS = {
  timer: v.union([exposureSchema, queuedFrameSchema]),
  ...LIST_SCHEMAS,
  settings: v.object({ id: v.literal(SETTINGS_ID), ...settingsSchema.entries }),
};

export const COLLECTIONS = Object.keys(STORED_SCHEMAS);

export const byCollection = create =>
  Object.fromEntries(COLLECTIONS.map(collection => [collection, create()]));

export const settingsRecord = settings => ({ id: SETTINGS_ID, ...settings });
