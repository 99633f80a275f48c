import { createFakeStoreLookup } from '../../test/fakes/storeLookup.js';

export const createBrowserStoreLookup = () =>
  createFakeStoreLookup({
    123456789: '2.1',
    'com.example.charts': '2.1',
    'com.example.logbook': '11.2',
    'com.example.weather': '5.4.1',
  });
