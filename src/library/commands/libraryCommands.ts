import { createBoardCommands, type BoardCommands } from './boardCommands';
import { createCanvasCommands, type CanvasCommands } from './canvasCommands';
import { createCaptureCommands, type CaptureCommands } from './captureCommands';
import { createImportCommands, type ImportCommands } from './importCommands';
import type { CommandDependencies } from './runner';
import { createSavedSearchCommands, type SavedSearchCommands } from './savedSearchCommands';

export type LibraryCommands = CaptureCommands &
  ImportCommands &
  BoardCommands &
  SavedSearchCommands &
  CanvasCommands;

/** Returns every way to edit a library. Each command is one transaction and can be undone. */
export function createLibraryCommands(dependencies: CommandDependencies): LibraryCommands {
  return {
    ...createCaptureCommands(dependencies),
    ...createImportCommands(dependencies),
    ...createBoardCommands(dependencies),
    ...createSavedSearchCommands(dependencies),
    ...createCanvasCommands(dependencies),
  };
}
