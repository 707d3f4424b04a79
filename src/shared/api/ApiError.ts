interface ApiErrorDetails {
  status: number;
  code: string;
  message: string;
  fields?: Record<string, string>;
}

/** A failed request. `message` and `fields` come from the server in the user's language. */
export class ApiError extends Error {
  /** 0 when no response arrived. */
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string> | undefined;

  constructor({ status, code, message, fields }: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  get isNetworkError(): boolean {
    return this.status === 0;
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    return this.isNetworkError || this.status >= 500;
  }
}

export function createNetworkError(
  message = 'The server is unreachable',
): ApiError {
  return new ApiError({ status: 0, code: 'network_error', message });
}
