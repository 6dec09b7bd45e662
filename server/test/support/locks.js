import {withClient} from '../../src/db/withClient.js';
import {waitUntil} from './waitUntil.js';

/**
 * Locks `table`, calls `startOperation`, and calls `interruptOperation` once the
 * operation waits for the lock. Then unlocks, and returns the operation's result.
 */
export const interruptAtTable = (
  databaseUrl,
  {table, startOperation, interruptOperation},
) =>
  withClient(databaseUrl, async client => {
    await client.query(`BEGIN; LOCK TABLE ${table}`);
    const interruptWhenBlocked = async () => {
      await waitUntil(async () => {
        const {rowCount} = await client.query(
          'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
        );
        return rowCount > 0;
      });
      await interruptOperation();
      await client.query('COMMIT');
    };
    const [result] = await Promise.all([
      startOperation(),
      interruptWhenBlocked(),
    ]);
    return result;
  });
