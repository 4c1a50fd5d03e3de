import type { ApiClient } from '@/api/client';
import type { CommandResult } from '@/library/commands/runner';

import type { TestImage } from '../fixtures/images';
import type { TestDevice } from '../fixtures/testDevice';
import type { Ledger } from './ledger';
import type { Random } from './random';

export const WORDS = ['amber', 'brick', 'cedar', 'denim', 'ember', 'flint'] as const;
export const COLORS = ['#ff0000', '#00a000', '#0000ff'] as const;

/** One of the user's devices, and the state of its surroundings. */
export interface Replica {
  name: string;
  device: TestDevice;
  isOnline: boolean;
  isSyncing: boolean;
  lastResult: CommandResult | null;
}

/** Everything that one run shares. */
export interface World {
  random: Random;
  /** Reaches the server without faults. */
  api: ApiClient;
  images: readonly [TestImage, ...TestImage[]];
  replicas: Replica[];
  ledger: Ledger;
  hasFaults: boolean;
  /** What happened, for the report of a failed run. */
  trace: string[];
}
