/** Limits by account are strict. Limits by IP address are high: a whole branch shares one. */
export const RATE_LIMITS = {
  failedSignInByEmailAndIp: { maxCount: 10, windowMinutes: 15 },
  failedSignInByEmail: { maxCount: 50, windowMinutes: 60 },
  failedSignInByIp: { maxCount: 300, windowMinutes: 15 },
  failedPasswordByUser: { maxCount: 10, windowMinutes: 15 },
  failedTotpByUser: { maxCount: 8, windowMinutes: 60 },
  signUpByIp: { maxCount: 200, windowMinutes: 60 },
  codeRequestByAccount: { maxCount: 5, windowMinutes: 60 },
  codeRequestByIp: { maxCount: 200, windowMinutes: 60 },
  codeAttemptByIp: { maxCount: 300, windowMinutes: 15 },
  uploadByWorker: { maxCount: 200, windowMinutes: 60 },
  uploadByStaff: { maxCount: 5000, windowMinutes: 60 },
};

export type RateLimitName = keyof typeof RATE_LIMITS;

/** The limits that apply to a request, in order, each with the value that it counts by. */
export type RateLimitKeys = Partial<Record<RateLimitName, string>>;
