import { createInterface } from 'node:readline';

import { advertise } from 'dnssd-advertise';

import { convertScaleWeight } from '@/domain/units';
import { SERVICE_TYPE } from '@/platform/scale-link/scale-browser';

import { createFakeScale } from '../fake-scales';
import { COMMAND_HELP, runCommand } from './commands';
import { parseOptions, USAGE } from './options';
import { LOOPBACK_HOST, SimulatedScale } from './simulated-scale';

const NOSE_LOAD_LB = 512;
const MAIN_LOAD_LB = 573;
const NOISE_LB = 0.1;
const SETTLING_MS = 2000;

function printError(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
}

async function runSimulator(): Promise<void> {
  const options = parseOptions(process.argv.slice(2));
  if (options.help) return console.log(USAGE);
  const { unit } = options;
  const poundsPerUnit = convertScaleWeight(1, unit, 'imperial');
  const scales: SimulatedScale[] = [];
  for (let index = 0; index < options.count; index += 1) {
    const { id: serialNumber, name } = createFakeScale(index);
    const scale = new SimulatedScale({
      protocol: options.protocol[index % options.protocol.length] ?? 'sma',
      host: options.lan ? '0.0.0.0' : LOOPBACK_HOST,
      port: options.port + index,
      serialNumber,
      unit,
      load: (index === 0 ? NOSE_LOAD_LB : MAIN_LOAD_LB) / poundsPerUnit,
      noise: NOISE_LB / poundsPerUnit,
      settlingMs: SETTLING_MS,
    });
    await scale.start();
    scales.push(scale);
    const { host, port, protocol } = scale;
    if (options.announce) {
      const txt = { serial: serialNumber, protocol };
      advertise({ name, type: SERVICE_TYPE, protocol: 'tcp', port, txt, onError: printError });
    }
    console.log(`${index + 1}  ${name}  ${serialNumber}  ${protocol}  ${host}:${port}`);
  }
  console.log(`\n${COMMAND_HELP}`);
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() !== '') await runCommand(scales, line).catch(printError);
  }
}

runSimulator().catch((error: unknown) => {
  printError(error);
  process.exit(1);
});
