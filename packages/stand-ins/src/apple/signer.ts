import { randomUUID } from 'node:crypto';
import {
  type CryptoKey,
  exportJWK,
  generateKeyPair,
  type JWK,
  type JWTPayload,
  SignJWT,
} from 'jose';

export const APPLE_ISSUER = 'https://appleid.apple.com';

interface Key {
  kid: string;
  privateKey: CryptoKey;
  publicKey: CryptoKey;
}

/** Real RS256 keys, made on first use. */
export class Signer {
  #key?: Promise<Key>;

  #current(): Promise<Key> {
    return (this.#key ??= generateKeyPair('RS256').then((pair) => ({
      ...pair,
      kid: randomUUID(),
    })));
  }

  rotate(): void {
    this.#key = undefined;
  }

  async publicKeys(): Promise<{ keys: JWK[] }> {
    const { kid, publicKey } = await this.#current();
    return { keys: [{ ...(await exportJWK(publicKey)), kid, use: 'sig', alg: 'RS256' }] };
  }

  async sign(claims: JWTPayload): Promise<string> {
    const { kid, privateKey } = await this.#current();
    return new SignJWT({ iss: APPLE_ISSUER, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid })
      .sign(privateKey);
  }
}
