import { sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { findTablesContaining } from '../support/database-search.js';
import { type FilledAccount, setUpAccounts } from '../support/filled-account.js';
import { putReceipt } from '../support/receipts.js';
import { getUser } from '../support/users.js';

const fixture = setUpAccounts();
const { app } = fixture;
let account: FilledAccount;

beforeEach(async () => {
  account = await fixture.fillAccount();
});

function deleteAccount() {
  return app.request(account).delete('/account');
}

/** Returns every foreign key that leads to `users`, directly or through other tables. */
async function listUserReferences() {
  const { rows } = await app.database.execute<{ tableName: string; cascades: boolean }>(sql`
    WITH RECURSIVE user_references AS (
      SELECT conrelid, confdeltype FROM pg_constraint WHERE confrelid = 'users'::regclass
      UNION
      SELECT child.conrelid, child.confdeltype
      FROM pg_constraint AS child
      JOIN user_references AS parent ON child.confrelid = parent.conrelid
    )
    SELECT conrelid::regclass::text AS "tableName", confdeltype = 'c' AS cascades
    FROM user_references
  `);
  return rows;
}

async function listUserTables() {
  const references = await listUserReferences();
  return ['users', ...references.map((reference) => reference.tableName)];
}

describe('the schema', () => {
  it('cascades every reference to a user', async () => {
    const references = await listUserReferences();

    expect(references.filter((reference) => !reference.cascades)).toEqual([]);
  });

  it('has a reference to a user in every table with a user_id or session_id', async () => {
    const { rows } = await app.database.execute<{ name: string }>(sql`
      SELECT table_name AS name FROM information_schema.columns
      WHERE table_schema = 'public' AND column_name IN ('user_id', 'session_id')
    `);

    expect(await listUserTables()).toEqual(expect.arrayContaining(rows.map((row) => row.name)));
  });

  it('has no user table that fillAccount leaves empty', async () => {
    const filledTables = await findTablesContaining(app, account.identifiers);

    expect(new Set(filledTables)).toEqual(new Set(await listUserTables()));
  });
});

describe('DELETE /account', () => {
  it('answers 202', async () => {
    expect(await deleteAccount()).toMatchObject({ status: 202 });
  });

  it('leaves no identifier in any table, jobs included', async () => {
    await deleteAccount();

    expect(await findTablesContaining(app, account.identifiers)).toEqual([]);
  });

  it("leaves another user's data unchanged", async () => {
    const otherAccount = await fixture.fillAccount();
    const exportBefore = await fixture.getExport(otherAccount);

    await deleteAccount();

    expect(await fixture.getExport(otherAccount)).toEqual(exportBefore);
  });

  it('signs out a second device with session_unknown', async () => {
    await deleteAccount();

    expect(await getUser(app, account.secondSession)).toMatchObject({ code: 'session_unknown' });
  });

  it('answers a retry after a lost response with session_unknown', async () => {
    await deleteAccount();

    const response = await deleteAccount();

    expect(response.body).toMatchObject({ statusCode: 401, code: 'session_unknown' });
  });
});

describe('signing in after a deletion', () => {
  beforeEach(async () => {
    await deleteAccount();
  });

  it('creates a new, free user', async () => {
    const session = await fixture.signIn(account.subject);

    expect(session).toMatchObject({
      isNewUser: true,
      user: { isPremium: false, entitlement: null },
    });
  });

  it('starts with no data', async () => {
    const session = await fixture.signIn(account.subject);

    expect(await fixture.getExport(session)).toMatchObject({
      watchItems: [],
      holdings: [],
      alerts: [],
      alertEvents: [],
    });
  });

  it('allows Restore', async () => {
    const session = await fixture.signIn(account.subject);
    const receipt = await fixture.store.issueReceipt(account.storeAccount);

    const response = await putReceipt(app, session, receipt);

    expect(response.body.isPremium).toBe(true);
  });
});
