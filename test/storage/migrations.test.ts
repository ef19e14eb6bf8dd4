import { prepareDatabase } from '../../src/storage/migrations';
import { deletePlayerRows, loadPlayers, savePlayer } from '../../src/storage/players';
import { createDatabase } from '../support/database';
import { contentsOf, restoreDatabase, versionOf } from './support/saved-database';

async function openNewDatabase() {
  const database = await createDatabase();
  prepareDatabase(database);
  return database;
}

async function openSavedDatabase() {
  const database = await restoreDatabase('version-1.sql');
  prepareDatabase(database);
  return database;
}

async function databaseFromNewerApp() {
  const database = await openSavedDatabase();
  database.executeSync(`PRAGMA user_version = ${versionOf(database) + 1}`);
  return database;
}

function schemaOf(database) {
  const { rows } = database.executeSync(
    'SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name',
  );
  return rows.map(({ sql }) => sql.replace(/\s+/g, ' '));
}

function rowsOf(database, playerId) {
  const rows = Object.values(contentsOf(database)).flat();
  return rows.filter((row) => (row.playerId ?? row.id) === playerId);
}

test('a saved database ends up with the same schema as a new one', async () => {
  expect(schemaOf(await openSavedDatabase())).toEqual(schemaOf(await openNewDatabase()));
});

test('the current version has a fixture with rows in every table', async () => {
  const current = await openNewDatabase();

  const saved = contentsOf(await restoreDatabase(`version-${versionOf(current)}.sql`));

  expect(Object.keys(contentsOf(current)).filter((table) => !saved[table]?.length)).toEqual([]);
});

test('opening a database again changes no row', async () => {
  const database = await openSavedDatabase();
  const before = contentsOf(database);

  prepareDatabase(database);

  expect(contentsOf(database)).toEqual(before);
});

test('a migration that fails part-way leaves nothing behind', async () => {
  const database = await createDatabase();
  database.executeSync('CREATE TABLE uploads (inTheWay)');

  expect(() => prepareDatabase(database)).toThrow('already exists');

  expect(Object.keys(contentsOf(database))).toEqual(['uploads']);
});

test('a database from a newer app is refused with advice to update', async () => {
  const database = await databaseFromNewerApp();

  expect(() => prepareDatabase(database)).toThrow(
    'Your players were saved by a newer version of the app. Update the app.',
  );
});

test('a database from a newer app is left untouched', async () => {
  const database = await databaseFromNewerApp();
  const everything = () => [versionOf(database), schemaOf(database), contentsOf(database)];
  const before = everything();

  expect(() => prepareDatabase(database)).toThrow();

  expect(everything()).toEqual(before);
});

test('deleting a player removes its rows from every table', async () => {
  const database = await openSavedDatabase();

  deletePlayerRows(database, 'shop');

  expect(rowsOf(database, 'shop')).toEqual([]);
});

test('deleting a player keeps the rows of the others', async () => {
  const database = await openSavedDatabase();
  const before = rowsOf(database, 'cafe');

  deletePlayerRows(database, 'shop');

  expect(rowsOf(database, 'cafe')).toEqual(before);
});

test('editing a player changes only its own row', async () => {
  const database = await openSavedDatabase();
  const before = contentsOf(database);
  const [shop, cafe] = before.players;
  const edit = { name: 'Front door', host: '192.168.1.41' };

  savePlayer(database, { ...loadPlayers(database)[0], ...edit });

  expect(contentsOf(database)).toEqual({ ...before, players: [{ ...shop, ...edit }, cafe] });
});
