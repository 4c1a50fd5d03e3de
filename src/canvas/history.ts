import PQueue from 'p-queue';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** An applied edit. The result of its `undo` is the edit that redoes it. */
export interface Step {
  changedCount: number;
  undo(): Promise<Step>;
}

interface HistoryState {
  undoSteps: readonly Step[];
  redoSteps: readonly Step[];
}

/** Operations run in the order of their calls. One that rejects leaves the history unchanged. */
export interface History {
  store: StoreApi<HistoryState>;
  perform<Result extends Step>(edit: () => Promise<Result>): Promise<Result>;
  undo(): Promise<void>;
  redo(): Promise<void>;
}

const MAX_STEP_COUNT = 200;

export function createHistory(): History {
  const store = createStore<HistoryState>(() => ({ undoSteps: [], redoSteps: [] }));
  const queue = new PQueue({ concurrency: 1 });

  async function revertLastStep(from: keyof HistoryState, to: keyof HistoryState): Promise<void> {
    const steps = store.getState();
    const inverse = await steps[from].at(-1)?.undo();
    if (!inverse) return;
    // A step changes nothing when another device has already reverted it or removed its item.
    const inverses = inverse.changedCount > 0 ? [...steps[to], inverse] : steps[to];
    store.setState({ [from]: steps[from].slice(0, -1), [to]: inverses });
  }

  async function recordEdit<Result extends Step>(edit: () => Promise<Result>): Promise<Result> {
    const result = await edit();
    if (result.changedCount > 0) {
      const undoSteps = [...store.getState().undoSteps, result].slice(-MAX_STEP_COUNT);
      store.setState({ undoSteps, redoSteps: [] });
    }
    return result;
  }

  return {
    store,
    perform: (edit) => queue.add(() => recordEdit(edit), { throwOnTimeout: true }),
    undo: () => queue.add(() => revertLastStep('undoSteps', 'redoSteps')),
    redo: () => queue.add(() => revertLastStep('redoSteps', 'undoSteps')),
  };
}
