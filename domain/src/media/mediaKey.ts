import * as z from 'zod';

/** `{uid}/{128 random bits as 32 hexadecimal digits}`. */
export const mediaKeySchema = z.string().regex(/^[A-Za-z0-9-]+\/[0-9a-f]{32}$/);
