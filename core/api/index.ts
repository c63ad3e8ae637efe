import { z } from "zod";

/** Every reason for which the server refuses a request, with its HTTP status. */
export const REFUSAL_STATUS = {
  invalid: 400,
  wrongCode: 400,
  signedOut: 401,
  wrongPassword: 403,
  notFound: 404,
  conflict: 409,
  tooLarge: 413,
  unsupportedType: 415,
  tooManyRequests: 429,
  failed: 500,
  mailFailed: 502,
  unavailable: 503,
  quotaFull: 507,
} as const;
export type RefusalReason = keyof typeof REFUSAL_STATUS;

/** Apps act on `error`. `message` is English, for whoever reads the wire. */
export const refusalSchema = z.object({
  error: z.enum(Object.keys(REFUSAL_STATUS) as RefusalReason[]),
  message: z.string(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
