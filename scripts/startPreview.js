import {runExpo} from './expoCommand';

runExpo(['start', '--web', '--localhost', ...process.argv.slice(2)]);
