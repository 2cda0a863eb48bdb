export type RefusalKind =
  | 'invalid'
  | 'unknown_caller'
  | 'forbidden'
  | 'missing'
  | 'conflict'
  | 'gone'
  | 'too_large'
  | 'too_often'
  | 'unavailable';

/** A request that cannot be met, with a message meant for the person who made it. */
export class Refusal extends Error {
  readonly field: string | undefined;

  constructor(
    readonly kind: RefusalKind,
    readonly code: string,
    message: string,
    details: { field?: string; cause?: unknown } = {},
  ) {
    super(message, { cause: details.cause });
    this.field = details.field;
  }
}
