import { statSync } from 'node:fs';
import { availableParallelism } from 'node:os';

import { Command, InvalidArgumentError } from 'commander';

import { parseServerAddress } from '@/api/serverAddress';

import { resolveLanguageData } from './recognition/languages';
import { resolveUserPath } from './userPath';

export interface ClientOptions {
  directory: string;
  /** A result of `parseServerAddress`. */
  server: string;
  email: string;
  once: boolean;
  languages: string[];
  unsyncedBoard: string[];
  syncedBoard: string[];
  workers: number;
}

function parseServer(address: string): string {
  const serverUrl = parseServerAddress(address);
  if (serverUrl === null)
    throw new InvalidArgumentError('Expected an address such as https://tearsheet.example.com.');
  return serverUrl;
}

function parseDirectory(argument: string): string {
  const directory = resolveUserPath(argument);
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new InvalidArgumentError(`${directory} is not a directory.`);
  }
  return directory;
}

function parseLanguages(codes: string): string[] {
  const languages = [...new Set(codes.split(/[,+]/).map((code) => code.trim()))];
  languages.forEach(resolveLanguageData);
  return languages;
}

export function parseCount(text: string): number {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Expected a positive integer.');
  return Number(text);
}

function appendName(name: string, names: string[]): string[] {
  return [...names, name];
}

/** Prints the usage and exits if `commandArguments` are invalid. */
export function parseOptions(commandArguments: string[]): ClientOptions {
  const command = new Command('npm run desktop --')
    .description(
      'Uploads a directory of images to your Tearsheet library and recognizes the text of every pending capture.',
    )
    .argument(
      '<directory>',
      'images to upload; a first-level subdirectory becomes a board',
      parseDirectory,
    )
    .requiredOption('--server <url>', 'address of your server', parseServer)
    .requiredOption('--email <email>', 'email of your account')
    .option('--once', 'exit when everything is uploaded and recognized, instead of watching', false)
    .option('--languages <codes>', 'comma-separated Tesseract language codes', parseLanguages, [
      'eng',
    ])
    .option('--unsynced-board <name>', 'hide a board from the app; repeatable', appendName, [])
    .option('--synced-board <name>', 'show a hidden board again; repeatable', appendName, [])
    .option('--workers <count>', 'recognition processes', parseCount, availableParallelism())
    .addHelpText('after', '\nThe password comes from a prompt or from TEARSHEET_PASSWORD.')
    .showHelpAfterError('Add --help to see all options.')
    .parse(commandArguments, { from: 'user' });
  const [directory] = command.processedArgs as [string];
  return { ...command.opts<Omit<ClientOptions, 'directory'>>(), directory };
}
