import { createStore, type StoreApi } from 'zustand';

interface SelectionState {
  isActive: boolean;
  ids: ReadonlySet<string>;
}

/** A store of its own for each grid, so that a change renders only the tiles that it concerns. */
export interface Selection extends StoreApi<SelectionState> {
  /** Starts selecting, with exactly `ids` selected. */
  select(ids?: Iterable<string>): void;
  toggle(id: string): void;
  end(): void;
}

export function createSelection(): Selection {
  const store = createStore<SelectionState>(() => ({ isActive: false, ids: new Set() }));
  return {
    ...store,
    select: (ids) => store.setState({ isActive: true, ids: new Set(ids) }),
    toggle(id) {
      const ids = new Set(store.getState().ids);
      if (!ids.delete(id)) ids.add(id);
      store.setState({ isActive: true, ids });
    },
    end: () => store.setState(store.getInitialState()),
  };
}
