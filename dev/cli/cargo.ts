import { runMain } from './runMain';
import { runCargo } from '../backend/cargo';

runMain(async () => runCargo(process.argv.slice(2)));
