import { addHandbookListeners } from './handbook/handbookListeners.js';
import { addPersistenceListeners } from './persistence/persistenceListeners.js';

export function addListeners(startListening) {
  addHandbookListeners(startListening);
  addPersistenceListeners(startListening);
}
