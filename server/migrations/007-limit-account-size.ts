import type { MigrationStep } from '../src/database/migrations.ts';

/** A trigger keeps the totals exact under concurrent writes, and the constraint refuses a write past them. */
export const up: MigrationStep = async (queryInterface, transaction) => {
  await queryInterface.sequelize.query(
    `ALTER TABLE records
       ADD size_bytes integer NOT NULL GENERATED ALWAYS AS (coalesce(octet_length(data::text), 0)) STORED;

     ALTER TABLE users
       ADD record_count integer NOT NULL DEFAULT 0,
       ADD stored_bytes integer NOT NULL DEFAULT 0,
       ADD CONSTRAINT account_size_limit CHECK (record_count <= 50000 AND stored_bytes <= 100000000);

     UPDATE users SET (record_count, stored_bytes) =
       (SELECT count(*), coalesce(sum(size_bytes), 0) FROM records WHERE user_id = users.id);

     CREATE FUNCTION update_account_size() RETURNS trigger LANGUAGE plpgsql AS '
       BEGIN
         UPDATE users
           SET record_count = record_count + (OLD.id IS NULL)::integer,
               stored_bytes = stored_bytes + NEW.size_bytes - coalesce(OLD.size_bytes, 0)
           WHERE id = NEW.user_id;
         RETURN NULL;
       END';

     CREATE TRIGGER update_account_size AFTER INSERT OR UPDATE ON records
       FOR EACH ROW EXECUTE FUNCTION update_account_size();`,
    { transaction },
  );
};

export const down: MigrationStep = async (queryInterface, transaction) => {
  await queryInterface.sequelize.query(
    `DROP FUNCTION update_account_size CASCADE;
     ALTER TABLE users DROP record_count, DROP stored_bytes;
     ALTER TABLE records DROP size_bytes;`,
    { transaction },
  );
};
