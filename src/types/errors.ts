export type FailureKind =
  /** No answer came: no network, or no server. */
  | 'unreachable'
  | 'timeout'
  | 'unauthorized'
  | 'forbidden'
  | 'gone'
  | 'conflict'
  | 'refused'
  | 'busy'
  | 'server'
  /** An answer came, and it does not fit the contract. */
  | 'malformed'
  /** A write was sent, and nothing proves that it was stored or that it was not. */
  | 'unconfirmed'
  /** A create that was never confirmed is not on the server. Only the user may choose to send it again. */
  | 'notArrived'
  /** The phone could not keep something that it must keep before it goes on. */
  | 'storage';

type Details = {
  status?: number;
  /** The server's own sentence, for the user. */
  serverMessage?: string;
  retryAfterMs?: number;
  /** For a malformed reply: each field that does not fit, without its value. */
  fields?: string[];
};

/** Holds no request, token or body, so nothing secret leaves with a crash report. */
export class Failure extends Error {
  readonly kind: FailureKind;
  readonly #details: Details;

  constructor(kind: FailureKind, details: Details = {}) {
    super(kind);
    this.name = 'Failure';
    this.kind = kind;
    this.#details = details;
  }

  get details(): Details {
    return this.#details;
  }
}

const KIND_BY_STATUS: Partial<Record<number, FailureKind>> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'gone',
  409: 'conflict',
  422: 'refused',
  429: 'busy',
  503: 'busy',
};

export function failureForStatus(status: number, details: Details = {}): Failure {
  return new Failure(KIND_BY_STATUS[status] ?? 'server', { ...details, status });
}

export function isFailure(error: unknown, ...kinds: FailureKind[]): boolean {
  return error instanceof Failure && kinds.includes(error.kind);
}

export function gotNoAnswer(error: unknown): boolean {
  return isFailure(error, 'unreachable', 'timeout');
}

export function waitAskedFor(error: unknown): number | undefined {
  return error instanceof Failure && error.kind === 'busy' ? error.details.retryAfterMs : undefined;
}

/** Only a 4xx proves that a write was not stored. After any other failure it may have been. */
export function wasTurnedAway(error: unknown): boolean {
  const status = error instanceof Failure ? error.details.status : undefined;
  return status !== undefined && status >= 400 && status < 500 && status !== 408;
}
