import { ImportZipCard } from './ImportZipCard.js';

export function DataSources() {
  return <ImportZipCard />;
}
