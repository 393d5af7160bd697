export interface AppleTables {
  /** What Apple's redirect brought. It comes before the account, so it hangs on no user. */
  appleGrants: { appleSub: string; name: string | null; sealedRefreshToken: string | null };
  /** The nonces of identity tokens that have opened a session and have not expired. */
  appleNonces: { nonce: string; expiresAt: Date };
}
