import { computeKeyedHash } from '../auth/keyedHash.ts';
import type { Dependencies } from '../dependencies.ts';

/** Foreign keys cascade from `users`. The sign-in code and the rate-limit counters have none. */
export async function eraseAccount(
  userId: string,
  { config, database }: Dependencies,
): Promise<void> {
  await database.sequelize.transaction(async transaction => {
    const user = await database.users.findByPk(userId, { transaction });
    if (!user) return;
    const emailHash = computeKeyedHash(config.TOKEN_SECRET, 'email', user.email);
    await user.destroy({ transaction });
    await database.signInCodes.destroy({ where: { emailHash }, transaction });
    // rate-limiter-flexible writes each key as `<limit name>:<key>`.
    await database.sequelize.query(
      `DELETE FROM rate_limits WHERE split_part(key, ':', 2) IN ($userId, $emailHash)`,
      { bind: { userId, emailHash }, transaction },
    );
  });
}
