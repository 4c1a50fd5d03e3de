import type { ApiClient } from '@/api/client';

import type { Backend } from '../fakeBackend';
import type { TestSession } from '../fixtures/accounts';

/** The backend under test, and an empty account of it that each test has to itself. */
export interface ContractContext {
  backend: Backend;
  session: TestSession;
  api: ApiClient;
}
