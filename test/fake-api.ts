import { FakeApiServer } from '../dev/fake-api/fake-api-server';

/** Importing this runs a fresh fake server for each test of the file. */
export const fakeApi = new FakeApiServer();

beforeEach(() => fakeApi.start());
afterEach(() => fakeApi.stop());
