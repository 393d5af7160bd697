import { sourceId, type Credit, type SourceId } from '@terrain/contract';
import type { Config } from '../platform/config.ts';

interface Source {
  label: string;
  ownerOnly: boolean;
  credits(deviceName: string | null): Credit[];
  link(externalId: string): Credit | null;
}

export type Sources = Record<SourceId, Source>;

const plain = (label: string): Source => ({
  label,
  ownerOnly: false,
  credits: () => [],
  link: () => null,
});

export const describeSources: (config: Config) => Sources = () =>
  Object.fromEntries(sourceId.options.map((id) => [id, plain(id)])) as Sources;
