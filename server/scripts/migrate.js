import { databaseEnvironmentSchema, loadEnvironment } from '../config/environment.js';
import { migrateDatabase } from '../repositories/migrations.js';

const { DATABASE_URL } = loadEnvironment(databaseEnvironmentSchema);
const migrationNames = await migrateDatabase(DATABASE_URL);
console.info(`Applied migrations: ${migrationNames.join(', ') || 'none pending'}`);
