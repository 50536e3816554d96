import { getDatabaseUrl } from './database';
import { SERVER_DIRECTORY } from './paths';
import { runCommand } from './processes';

export function runCargo(cargoArguments: string[]) {
  return runCommand('cargo', cargoArguments, {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      // The query macros read server/.sqlx, so an empty database compiles.
      SQLX_OFFLINE: 'true',
      // #[sqlx::test] creates a database per test through this connection.
      DATABASE_URL: getDatabaseUrl('postgres'),
    },
  });
}
