import { z } from "zod";

/** Maps each value of an error response's `error` field to its HTTP status. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid: 400,
  wrongCode: 400,
  signedOut: 401,
  wrongPassword: 403,
  notFound: 404,
  tooLarge: 413,
  unsupportedType: 415,
  tooManyRequests: 429,
  failed: 500,
  mailFailed: 502,
  unavailable: 503,
  quotaFull: 507,
  diskFull: 507,
} as const;
export type RefusalReason = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

/** Apps act on `error`. `message` is English, for whoever reads the wire. */
export const refusalSchema = z.object({
  error: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as RefusalReason[]),
  message: z.string(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
