// SQL that released migrations share. Changing a value here would change what they create.
export const ID = 'CHAR(36) CHARACTER SET ascii COLLATE ascii_bin';

const TABLE_OPTIONS = 'ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_unicode_520_ci';

/** The key and version of every synced record. */
export const RECORD_COLUMNS = `
  business_id ${ID} NOT NULL,
  id ${ID} NOT NULL,
  version BIGINT NOT NULL,
  PRIMARY KEY (business_id, id),
  KEY by_version (business_id, version)`;

/** Returns the `up` and `down` of a migration that creates `tables`: definitions by table name. */
export function buildTableMigration(tables) {
  return {
    async up(knex) {
      for (const [name, definition] of Object.entries(tables)) {
        await knex.raw(`CREATE TABLE IF NOT EXISTS ${name} (${definition}) ${TABLE_OPTIONS}`);
      }
    },
    async down(knex) {
      for (const name of Object.keys(tables).reverse()) await knex.schema.dropTableIfExists(name);
    },
  };
}
