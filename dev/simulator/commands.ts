import { randomBytes } from 'node:crypto';

import type { SimulatedScale } from './simulated-scale';

type Command = (scale: SimulatedScale, argument: string | undefined) => unknown;

export const COMMAND_HELP = `Commands, as "<scale number or all> <command>":
  load <weight>     settle to a new load        noise <weight>   set the peak noise
  overload          report an overload          underload        report an underload
  net               flag frames as net          refuse-zero      refuse to zero
  silent            keep the socket, say nothing
  normal            clear the five faults above
  garbage           send 64 random bytes        reset            reset the connection
  stop              refuse connections          start            accept them again
  serial <text>     answer with another serial number`;

function parseWeight(argument: string | undefined): number {
  const weight = Number(argument);
  if (!Number.isFinite(weight)) throw new Error(`Expected a weight, got "${argument ?? ''}"`);
  return weight;
}

const COMMANDS = new Map<string, Command>(
  Object.entries<Command>({
    load: (scale, argument) => scale.loadCell.setLoad(parseWeight(argument)),
    noise: (scale, argument) => (scale.loadCell.state.noise = parseWeight(argument)),
    overload: (scale) => (scale.loadCell.state.range = 'overload'),
    underload: (scale) => (scale.loadCell.state.range = 'underload'),
    net: (scale) => (scale.loadCell.state.isNet = true),
    'refuse-zero': (scale) => (scale.loadCell.state.refusesZero = true),
    silent: (scale) => (scale.isSilent = true),
    normal: (scale) => {
      scale.isSilent = false;
      Object.assign(scale.loadCell.state, { range: 'normal', isNet: false, refusesZero: false });
    },
    garbage: (scale) => scale.sendRaw(randomBytes(64).toString('latin1')),
    reset: (scale) => scale.resetConnection(),
    stop: (scale) => scale.stop(),
    start: (scale) => scale.start(),
    serial: (scale, argument) => (scale.loadCell.state.serialNumber = argument ?? null),
  }),
);

/** Runs a line such as "2 load 573". Rejects with the cause when the line is not a command. */
export async function runCommand(scales: readonly SimulatedScale[], line: string): Promise<void> {
  const [target = '', name = '', argument] = line.trim().split(/\s+/);
  const targets = scales.filter((_scale, index) => ['all', String(index + 1)].includes(target));
  if (targets.length === 0) {
    throw new Error(`Expected "all" or a scale number from 1 to ${scales.length}, got "${target}"`);
  }
  const command = COMMANDS.get(name);
  if (!command) throw new Error(`Unknown command "${name}"\n${COMMAND_HELP}`);
  for (const scale of targets) await command(scale, argument);
}
