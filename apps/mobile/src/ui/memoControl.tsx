import { memo, useInsertionEffect, useState, type ReactElement, type ReactNode } from 'react';

type Handler = (...args: unknown[]) => unknown;

const isHandler = (name: string, value: unknown): value is Handler =>
  typeof value === 'function' && /^on[A-Z]/.test(name);

/** Gives each handler a stand-in that never changes, and calls the one last given. */
function createRelay() {
  const standIns: Record<string, Handler> = {};
  let latest: Record<string, unknown> = {};
  return {
    follow(props: object): void {
      latest = { ...props };
    },
    steadied<Props extends object>(props: Props): Props {
      const steady = { ...props } as Record<string, unknown>;
      for (const name in steady) {
        if (!isHandler(name, steady[name])) continue;
        steady[name] = standIns[name] ??= (...args) =>
          (latest[name] as Handler | undefined)?.(...args);
      }
      return steady as Props;
    },
  };
}

/**
 * `memo` for a control: a new `on…` handler alone does not draw it again, so callers can write
 * handlers inline. The control must call them only on events, never while it renders.
 */
export function memoControl<Props extends object>(
  Control: (props: Props) => ReactNode,
): (props: Props) => ReactElement {
  const Memoized = memo(Control);
  return function MemoControl(props) {
    const [relay] = useState(createRelay);
    useInsertionEffect(() => relay.follow(props));
    return <Memoized {...relay.steadied(props)} />;
  };
}
