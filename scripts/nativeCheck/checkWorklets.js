import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../expoCommand';
import {findWorkletFaults} from './findWorkletFaults';

export function checkWorklets() {
  const filePaths = readdirSync(path.join(PROJECT_DIRECTORY, 'js'), {recursive: true})
    .filter((filePath) => filePath.endsWith('.js') && !filePath.startsWith('__test__'))
    .map((filePath) => path.join('js', filePath));
  const readSource = (filePath) => [filePath, readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8')];
  return findWorkletFaults(Object.fromEntries(filePaths.map(readSource)));
}
