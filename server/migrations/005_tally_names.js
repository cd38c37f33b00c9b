import { buildTableMigration, ID } from '../config/schemaFragments.js';

const TABLES = {
  tally_master_names: `
    business_id ${ID} NOT NULL,
    entity ENUM('customer', 'product') NOT NULL,
    record_id ${ID} NOT NULL,
    name VARCHAR(500) NOT NULL COMMENT 'The name under which the record was first exported',
    PRIMARY KEY (business_id, entity, record_id)`,
};

export const { up, down } = buildTableMigration(TABLES);
