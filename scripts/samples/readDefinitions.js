import fs from 'node:fs';
import path from 'node:path';

/** Returns the contents of the JSON files in data/`directoryName`, keyed and ordered by file name. */
export function readDefinitions(directoryName) {
  const directory = path.join(__dirname, 'data', directoryName);
  const fileNames = fs.readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  const readFile = (fileName) => JSON.parse(fs.readFileSync(path.join(directory, fileName), 'utf8'));
  return Object.fromEntries(fileNames.sort().map((fileName) => [path.parse(fileName).name, readFile(fileName)]));
}
