interface Frame {
  filename?: string;
  function?: string;
  lineno?: number;
  colno?: number;
}

/** The parts of a Sentry event that may leave the app or the server. */
interface CrashReport {
  type: undefined;
  event_id?: string;
  timestamp?: number;
  platform?: string;
  release?: string;
  exception?: { values?: { type?: string; stacktrace?: { frames?: Frame[] } }[] };
}

/** A frame outside any script is named for its page, whose address can hold an id or a token. */
const scriptOf = (filename = ''): string | undefined =>
  /[^/]+\.(m?js|tsx?|(js)?bundle)$/.exec(filename.split(/[?#]/)[0])?.[0];

/**
 * Keeps the error's class, its stack and the release, and nothing else. Even the message goes,
 * since it can quote a ride's name, a position or a token.
 */
export function crashReportOf(event: CrashReport): CrashReport {
  const { type, event_id, timestamp, platform, release } = event;
  const values = event.exception?.values?.map((error) => ({
    type: error.type,
    stacktrace: {
      frames: error.stacktrace?.frames?.map((frame) => ({
        filename: scriptOf(frame.filename),
        function: frame.function,
        lineno: frame.lineno,
        colno: frame.colno,
      })),
    },
  }));
  return { type, event_id, timestamp, platform, release, exception: { values } };
}
