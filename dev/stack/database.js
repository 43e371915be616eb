const { Client, escapeIdentifier } = require('pg');

const UNDEFINED_DATABASE_CODE = '3D000';

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function runQuery(databaseUrl, sql) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 15_000 });
  try {
    await client.connect();
    return await client.query(sql);
  } finally {
    await client.end();
  }
}

async function createDatabaseIfAbsent(databaseUrl) {
  try {
    await runQuery(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE_CODE) {
      throw new Error(
        `Cannot connect to PostgreSQL (${error.message || error.code}). Start it, or set ` +
          'DATABASE_URL=postgres://user:password@host:5432/lotside_dev in .env.',
      );
    }
    const name = escapeIdentifier(getDatabaseName(databaseUrl));
    await runQuery(replaceDatabaseName(databaseUrl, 'postgres'), `CREATE DATABASE ${name}`);
  }
}

/** Drops every table of the application. The VIN data, which is slow to load, has its own schema. */
async function dropApplicationTables(databaseUrl) {
  await runQuery(databaseUrl, 'DROP SCHEMA public CASCADE; CREATE SCHEMA public');
}

async function hasLocations(databaseUrl) {
  const result = await runQuery(databaseUrl, 'SELECT 1 FROM locations LIMIT 1');
  return result.rowCount > 0;
}

module.exports = {
  createDatabaseIfAbsent,
  dropApplicationTables,
  getDatabaseName,
  hasLocations,
  replaceDatabaseName,
  runQuery,
};
