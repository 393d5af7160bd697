import type { Activity } from '../recording.ts';

export type Attributes = Record<string, string | undefined>;

/** A reader of one XML format. Element names come in lower case, without their prefix. */
export interface Dialect {
  open(name: string, attributes: Attributes): void;
  close(name: string, text: string, parent: string | undefined): void;
  finish(): Activity[];
}
