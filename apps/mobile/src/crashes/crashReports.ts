export function startCrashReports(): void {}

export function reportCrash(error: Error): void {
  console.error(error);
}
