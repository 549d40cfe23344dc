import type { Download, Output, Parsed, Route, RouteTable } from '@watchround/core/route';
import type { FastifyRequest } from 'fastify';
import type { Caller, Context, MemberContext } from './context';
import type { DeviceClaims } from './devices';
import type { StoredFile } from './files';
import type { Runtime } from './runtime';

/** A request that holds no transaction yet. */
export interface Call {
  runtime: Runtime;
  caller: Caller;
  /** Set on a `device` route. `transactAsDevice` checks its kind and that it is not revoked. */
  device: DeviceClaims | null;
  request: FastifyRequest;
  /** Opens a transaction as the caller, after checking them against the route's audience. */
  transact<T>(work: (ctx: MemberContext) => Promise<T>): Promise<T>;
}

type Reply<R extends Route> = Promise<
  Output<R> extends Download
    ? Download | StoredFile
    : Output<R> extends Record<string, never>
      ? unknown
      : Output<R>
>;

type CallHandler<R extends Route> = (call: Call, input: Parsed<R>) => Reply<R>;

/**
 * A member's route runs in one transaction. One that waits for something slow, such as an upload
 * or the face engine, is `detached` and opens its own, so that it holds no connection meanwhile.
 * A costly read that many screens refetch together is `shared`: it cannot depend on the caller, and
 * concurrent requests of one company get one result.
 */
type Handler<R extends Route> = R['audience'] extends string
  ? CallHandler<R>
  : | ((ctx: MemberContext, input: Parsed<R>) => Reply<R>)
    | { detached: CallHandler<R> }
    | { shared: (ctx: Context, input: Parsed<R>) => Reply<R> };

export type Handlers<Table extends RouteTable> = { [Name in keyof Table]: Handler<Table[Name]> };
