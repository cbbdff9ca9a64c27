import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createSqliteClient } from '../../dev/testing/create-sqlite-client';
import migrations from './migrations/migrations';
import { prepareDatabase } from './prepare-database';
import * as schema from './schema';

// A phone skips a migration that it has applied, so an edit would never reach it. Add a new one.
const RELEASED_MIGRATIONS = [
  {
    tag: '0000_initial',
    when: 1799567489460,
    sha256: '14f80a03522d650db8e49dabc0f4a139936345a2f69ef8ff04acebb277b92033',
  },
];

function describeTables(client) {
  const selectPerTable = (columns, source) =>
    client.getAllSync(
      `select t.name as table_name, ${columns} from sqlite_master t, ${source}
       where t.type = 'table' and t.name != '__drizzle_migrations' order by 1, 2, 3`,
    );
  return {
    columns: selectPerTable(
      'c.name, c.type, c."notnull", c.dflt_value, c.pk',
      'pragma_table_info(t.name) c',
    ),
    foreignKeys: selectPerTable(
      'k."from", k."table", k."to", k.on_delete',
      'pragma_foreign_key_list(t.name) k',
    ),
    indexes: selectPerTable(
      'i.name as index_name, c.seqno, c.name, i."unique"',
      'pragma_index_list(t.name) i, pragma_index_info(i.name) c',
    ),
  };
}

test('no released migration has been edited', () => {
  const actual = migrations.journal.entries.map(({ tag, when }) => {
    const sql = readFileSync(join(__dirname, 'migrations', `${tag}.sql`), 'utf8');
    return {
      tag,
      when,
      sha256: createHash('sha256').update(sql.replaceAll('\r\n', '\n')).digest('hex'),
    };
  });

  expect(actual).toEqual(RELEASED_MIGRATIONS);
});

test('the migrations build the tables, keys and indexes of the schema', async () => {
  const statements = await generateSQLiteMigration(
    await generateSQLiteDrizzleJson({}),
    await generateSQLiteDrizzleJson({ ...schema }, undefined, 'snake_case'),
  );
  const expectedClient = await createSqliteClient();
  expectedClient.execSync(statements.join('\n'));
  const migratedClient = await createSqliteClient();

  await prepareDatabase(migratedClient.asSqliteDatabase());

  expect(describeTables(migratedClient)).toEqual(describeTables(expectedClient));
});
