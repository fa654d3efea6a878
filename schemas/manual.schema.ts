import { z } from 'zod';

import { MAX_AIRCRAFT_CHARS } from '@/constants/limits';

export const aircraftSchema = z
  .string()
  .trim()
  .max(MAX_AIRCRAFT_CHARS, `Use ${MAX_AIRCRAFT_CHARS} characters or fewer`)
  .transform((aircraft) => aircraft || null);

export type Manual = {
  id: string;
  title: string;
  aircraft: string | null;
  /** Relative to the manuals folder, because iOS moves the app's container on update. */
  fileName: string;
  fileBytes: number;
  pageCount: number;
  /** How many pages have no text; known once the manual is ready. */
  blankPages: number;
  status: 'importing' | 'ready' | 'failed';
  errorCode: string | null;
  lastPage: number;
  lastOpenedAt: string | null;
  createdAt: string;
  /** The versions of the extractor and of the index that made this manual's derived data. */
  textVersion: number;
  indexVersion: number;
};
