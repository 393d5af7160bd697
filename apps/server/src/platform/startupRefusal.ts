/** Why the server will not start, in words for the operator. It is printed without a stack. */
export class StartupRefusal extends Error {
  readonly problems: string[];

  constructor(...problems: string[]) {
    super(problems.join('\n'));
    this.problems = problems;
  }
}
