// Each fixture is what a device stored under format 1. Never regenerate one: add a migration.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { createFakeServices } from '../fakes/createFakeServices.js';

const SECURE_STORAGE_FILE_NAME = 'secure-storage.json';

export const readFixtureFile = (fixtureName, path) =>
  readFileSync(`test/fixtures/${fixtureName}/${path}`, path.endsWith('.json') ? 'utf8' : null);

/** Returns fake services that hold the directories and the secure storage of a fixture. */
export function createFixtureServices(fixtureName) {
  const services = createFakeServices();
  const directory = `test/fixtures/${fixtureName}`;
  const paths = readdirSync(directory, { recursive: true }).filter(
    (path) => path.includes('/') && statSync(`${directory}/${path}`).isFile(),
  );
  for (const path of paths) {
    services.fileStorage.files.set(path, readFixtureFile(fixtureName, path));
  }

  const secureItems = JSON.parse(readFixtureFile(fixtureName, SECURE_STORAGE_FILE_NAME));
  for (const [key, value] of Object.entries(secureItems)) {
    services.secureStorage.items.set(key, value);
  }
  services.notificationGateway.permission = 'granted';
  return services;
}
