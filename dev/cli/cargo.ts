import { runCargo } from '../backend/cargo';
import { runMain } from './runMain';

runMain(async () => runCargo(process.argv.slice(2)));
