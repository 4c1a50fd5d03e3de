import type { UpdatePayload } from '@/api/edits';
import type { SavedSearch } from '@/api/records';

import type { CaptureQuery } from '../collections';
import { savedSearchNameSchema, searchColorsSchema, searchTextSchema } from '../inputRules';
import {
  runCommand,
  type CommandDependencies,
  type CommandResult,
  type CreationResult,
} from './runner';

type SearchFilters = Pick<CaptureQuery, 'collection' | 'text' | 'colors'>;

export interface SavedSearchCommands {
  createSavedSearch(name: string, filters: SearchFilters): Promise<CreationResult>;
  renameSavedSearch(savedSearchId: string, name: string): Promise<CommandResult>;
  updateSavedSearch(savedSearchId: string, filters: SearchFilters): Promise<CommandResult>;
  deleteSavedSearch(savedSearchId: string): Promise<CommandResult>;
}

function parseFilters(filters: SearchFilters): Pick<SavedSearch, 'query' | 'colors' | 'scope'> {
  return {
    query: searchTextSchema.parse(filters.text),
    colors: searchColorsSchema.parse(filters.colors),
    scope: filters.collection === 'all' ? null : filters.collection,
  };
}

export function createSavedSearchCommands(dependencies: CommandDependencies): SavedSearchCommands {
  const updateSearch = (entityId: string, getPayload: () => UpdatePayload<'savedSearch'>) =>
    runCommand(dependencies, () => [
      { entity: 'savedSearch', entityId, op: 'update', payload: getPayload() },
    ]);

  return {
    async createSavedSearch(name, filters) {
      const id = dependencies.createId();
      const payload = {
        name: savedSearchNameSchema.parse(name),
        ...parseFilters(filters),
        createdAt: new Date(dependencies.now()).toISOString(),
      };
      const result = await runCommand(dependencies, () => [
        { entity: 'savedSearch', entityId: id, op: 'create', payload },
      ]);
      return { ...result, id };
    },
    renameSavedSearch: (id, name) =>
      updateSearch(id, () => ({ name: savedSearchNameSchema.parse(name) })),
    updateSavedSearch: (id, filters) => updateSearch(id, () => parseFilters(filters)),
    deleteSavedSearch: (entityId) =>
      runCommand(dependencies, () => [{ entity: 'savedSearch', entityId, op: 'delete' }]),
  };
}
