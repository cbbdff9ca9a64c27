import type { z } from 'zod';

import { scaleSchema } from './scale';
import { createLineSchema, createNameSchema, MAX_LINE_LENGTH } from './text';

/** What the user can edit of a scale. */
export const scaleDetailsSchema = scaleSchema.pick({ calibrationDueOn: true }).extend({
  name: createNameSchema(MAX_LINE_LENGTH),
  serialNumber: createLineSchema(MAX_LINE_LENGTH),
});
export type ScaleDetails = z.infer<typeof scaleDetailsSchema>;
