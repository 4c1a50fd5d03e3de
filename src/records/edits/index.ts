export { applyEdits, type EditDependencies } from './applyEdits';
export { listPendingAssetRefs } from './localChanges';
