import { Inject } from '@nestjs/common';
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';

/** The connection pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export const DATABASE = Symbol('DATABASE');

export const InjectDatabase = (): ParameterDecorator => Inject(DATABASE);
