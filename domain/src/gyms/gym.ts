import * as z from 'zod';
import { idSchema, instantSchema } from '../common/document';
import { createRequiredTextSchema } from '../common/text';

export const GYM_NAME_MAX_LENGTH = 40;
export const NEIGHBOURHOOD_MAX_LENGTH = 40;
export const ADDRESS_MAX_LENGTH = 100;

/** `gyms/{id}`. A gym that awaits approval is a `gymRequests` document instead. */
export const gymSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  neighbourhood: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** The first is the head coach whom "Message gym" reaches. */
  coachIds: z.array(idSchema),
  memberCount: z.number(),
  /** The directory syncs by this field. A change of `memberCount` alone does not advance it. */
  updatedAt: instantSchema,
});
export type Gym = z.infer<typeof gymSchema>;

const OUTSIDE_KOREA = 'gyms.errors.coordinatesOutsideKorea';

// The ranges do not overlap, so swapped values are refused too.
const coordinatesSchema = z.object({
  lat: z.number().min(33, OUTSIDE_KOREA).max(39, OUTSIDE_KOREA),
  lng: z.number().min(124, OUTSIDE_KOREA).max(132, OUTSIDE_KOREA),
});

/** What an operator enters. */
export const gymDetailsSchema = z.object({
  name: createRequiredTextSchema(GYM_NAME_MAX_LENGTH),
  neighbourhood: createRequiredTextSchema(NEIGHBOURHOOD_MAX_LENGTH),
  address: createRequiredTextSchema(ADDRESS_MAX_LENGTH),
  coordinates: coordinatesSchema,
});
export type GymDetails = z.infer<typeof gymDetailsSchema>;

/** The form takes the coordinates as a map app copies them: `37.4979, 127.0276`. */
export const gymFormSchema = gymDetailsSchema.extend({
  coordinates: z
    .string()
    .trim()
    .regex(/^-?\d+(\.\d+)?[\s,]+-?\d+(\.\d+)?$/, 'gyms.errors.coordinatesFormat')
    .transform((text) => {
      const [lat = NaN, lng = NaN] = text.split(/[\s,]+/).map(Number);
      return { lat, lng };
    })
    .refine((coordinates) => coordinatesSchema.safeParse(coordinates).success, OUTSIDE_KOREA),
});
export type GymFormValues = z.input<typeof gymFormSchema>;

export const gymIdInputSchema = z.object({ gymId: idSchema });
export type GymIdInput = z.infer<typeof gymIdInputSchema>;

export const gymUserInputSchema = gymIdInputSchema.extend({ userId: idSchema });
export type GymUserInput = z.infer<typeof gymUserInputSchema>;

export const saveGymInputSchema = gymIdInputSchema.extend({ details: gymDetailsSchema });
export type SaveGymInput = z.infer<typeof saveGymInputSchema>;
