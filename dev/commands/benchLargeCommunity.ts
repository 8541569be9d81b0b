import { seedLargeCommunity } from '../bench/data';
import { runBenchmarks } from '../bench/runBenchmarks';
import { runCommand } from '../environment/command';

runCommand(() => runBenchmarks(seedLargeCommunity, '--grep=100,000 posts'));
