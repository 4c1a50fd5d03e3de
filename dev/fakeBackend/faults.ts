import { setTimeout as sleep } from 'node:timers/promises';

import type { Request, RequestHandler } from 'express';

export interface Fault {
  /** The start of the requests to affect, such as `POST /changes`. Defaults to all. */
  route?: string;
  /** Narrows `route` further. */
  isMatch?: (request: Request) => boolean;
  /** How many requests to affect. Defaults to all. */
  count?: number;
  /** Milliseconds, or a promise, to wait for before anything else happens. */
  delay?: number | Promise<unknown>;
  /** Answers in place of the route. A string `body` is sent as HTML. */
  response?: { status: number; body?: string | object };
  /** Closes the connection before the route has run, or after it and without its response. */
  disconnect?: 'beforeRoute' | 'afterRoute';
}

/** Applies the first of `faults` that matches each request. The caller may change the list. */
export function createFaultHandler(faults: readonly Fault[]): RequestHandler {
  return async (request, response, next) => {
    const fault = faults.find(
      ({ route = '', isMatch, count }) =>
        count !== 0 &&
        `${request.method} ${request.path}`.startsWith(route) &&
        (isMatch?.(request) ?? true),
    );
    if (!fault) return next();
    if (fault.count) fault.count -= 1;
    await (typeof fault.delay === 'number'
      ? sleep(fault.delay, undefined, { ref: false })
      : fault.delay);
    if (fault.response) {
      const { status, body = { code: 'injected_fault', message: `Status ${status}.` } } =
        fault.response;
      return void response.status(status).send(body);
    }
    if (fault.disconnect === 'beforeRoute') return void request.socket.destroy();
    if (fault.disconnect === 'afterRoute') {
      response.end = () => {
        request.socket.destroy();
        return response;
      };
    }
    next();
  };
}
