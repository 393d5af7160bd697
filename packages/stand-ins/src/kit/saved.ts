import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export interface Saved<Value> {
  value: Value;
  save(): void;
}

export type OpenSaved = <Value>(name: string, initial: Value) => Saved<Value>;

/**
 * State that outlives the process when there is a folder for it. Writes are synchronous, so a
 * token that has been handed out is on disk however the process ends.
 */
export function savedIn(folder: string | undefined): OpenSaved {
  return <Value>(name: string, initial: Value): Saved<Value> => {
    if (!folder) return { value: initial, save() {} };
    const file = join(folder, `${name}.json`);
    return {
      value: existsSync(file) ? (JSON.parse(readFileSync(file, 'utf8')) as Value) : initial,
      save() {
        writeFileSync(`${file}.next`, JSON.stringify(this.value));
        renameSync(`${file}.next`, file);
      },
    };
  };
}
