import { createSession } from '../../src/auth/sessions.ts';
import type { Dependencies } from '../../src/dependencies.ts';

export const RECORDS_PER_USER = 500;
const SIGNED_IN_USER_COUNT = 20;

export const SAMPLE_PROFILE = {
  title: 'Senior Product Designer',
  occupationCode: '15-1255',
  level: 'senior',
  cityId: 'usa-il-chicago',
  currency: 'USD',
  currentBase: '110000',
  skills: ['Figma', 'React', 'User research', 'Prototyping', 'Design systems'],
  timeZone: 'America/Chicago',
};

/** Interleaves the users' records, as real use does, and returns the access tokens of some users. */
export async function seedDatabase(
  dependencies: Dependencies,
  recordCount: number,
): Promise<string[]> {
  const { sequelize, users } = dependencies.database;
  await sequelize.query(
    `INSERT INTO users (id, email, revision, created_at)
       SELECT gen_random_uuid(), number || '@example.com', :recordsPerUser, now() FROM generate_series(1, :userCount) number;
     ALTER TABLE records DISABLE TRIGGER update_account_size;
     INSERT INTO records (user_id, type, id, data, updated_at, revision)
       SELECT users.id, 'profile', number, :data, now(), number
       FROM generate_series(1, :recordsPerUser) number, users ORDER BY number;
     ALTER TABLE records ENABLE TRIGGER update_account_size;
     ANALYZE;`,
    {
      replacements: {
        recordsPerUser: RECORDS_PER_USER,
        userCount: recordCount / RECORDS_PER_USER,
        data: JSON.stringify(SAMPLE_PROFILE),
      },
    },
  );
  const signedInUsers = await users.findAll({ limit: SIGNED_IN_USER_COUNT, order: ['id'] });
  return Promise.all(
    signedInUsers.map(async user => (await createSession(user, dependencies)).accessToken),
  );
}
