import type { Config } from '../platform/config.ts';

export interface Decoder {
  close(): Promise<void>;
}

export const startDecoder: (config: Config) => Decoder = () => ({ close: async () => {} });
