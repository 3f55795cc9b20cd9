import { databaseEnvironmentSchema, loadEnvironment } from '../config/environment.js';
import { createPool } from '../repositories/database.js';
import { renewSyncEpochs } from '../repositories/maintenance.js';

const { DATABASE_URL } = loadEnvironment(databaseEnvironmentSchema);
const pool = createPool({ databaseUrl: DATABASE_URL });
const userCount = await renewSyncEpochs(pool);
await pool.end();
console.info(`Renewed sync epochs: ${userCount}`);
