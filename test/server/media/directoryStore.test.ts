import { setUpTestServer } from '../../support/setUpTestServer';
import { defineMediaStoreTests } from './mediaStoreSuite';

const server = setUpTestServer();

defineMediaStoreTests(() => server);
