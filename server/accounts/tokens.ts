import { createSecretKey, timingSafeEqual } from "node:crypto";
import { errors, jwtVerify, SignJWT } from "jose";
import { keyedHash } from "./keyedHash";
import type { AccountServices } from "./services";

const ACCESS_MINUTES = 15;

export function createTokens({ settings, now }: AccountServices) {
  const signingKey = createSecretKey(keyedHash(settings, "access"), "utf8");

  /** The session's random key and the token's turn, sealed so that neither can be changed. */
  const refreshToken = (key: string, turn: number) =>
    `${key}.${turn}.${keyedHash(settings, "refresh", key, turn)}`;

  return {
    refreshToken,

    readRefreshToken(token: string) {
      const [key = "", digits] = token.split(".");
      const turn = Number(digits);
      const given = Buffer.from(token);
      const genuine = Buffer.from(refreshToken(key, turn));
      return given.length === genuine.length && timingSafeEqual(given, genuine)
        ? { key, turn }
        : null;
    },

    accessToken: (sessionId: string) =>
      new SignJWT()
        .setProtectedHeader({ alg: "HS256" })
        .setSubject(sessionId)
        .setExpirationTime(new Date(now() + ACCESS_MINUTES * 60_000))
        .sign(signingKey),

    /** The session's id, or null for a token that is expired or not ours. */
    async readAccessToken(token: string): Promise<string | null> {
      try {
        const { payload } = await jwtVerify(token, signingKey, {
          algorithms: ["HS256"],
          currentDate: new Date(now()),
        });
        return payload.sub ?? null;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
