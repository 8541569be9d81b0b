import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './paths';

/** The workspaces whose dependencies ship in the app. */
const APP_WORKSPACES = ['frontend', 'domain'];

interface LibraryLicense {
  name: string;
  license: string;
  /** Empty if the package ships no licence file. Hermes stores a repeated paragraph once. */
  paragraphs: string[];
}

function readManifest(directory: string): { license: string; dependencies: object } {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function readLicense(workspace: string, name: string): LibraryLicense {
  const nestedDirectory = path.join(ROOT_DIRECTORY, workspace, 'node_modules', name);
  const directory = existsSync(nestedDirectory)
    ? nestedDirectory
    : path.join(ROOT_DIRECTORY, 'node_modules', name);
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName && readFileSync(path.join(directory, fileName), 'utf8');
  // Licence files are wrapped for terminals, which is ragged on a phone.
  const paragraphs = text
    ?.trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return { name, license: readManifest(directory).license, paragraphs: paragraphs ?? [] };
}

/** Returns the licences of the app's direct dependencies, by name. */
export function collectLicenses(): LibraryLicense[] {
  const libraries = APP_WORKSPACES.flatMap((workspace) =>
    Object.keys(readManifest(path.join(ROOT_DIRECTORY, workspace)).dependencies)
      .filter((name) => !name.startsWith('@onetwo/'))
      .map((name) => [name, readLicense(workspace, name)] as const),
  );
  return [...new Map(libraries).values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
}
