import { runCommand } from './commands';
import { parseOptions } from './options';
import { SimulatedScale } from './simulated-scale';

const createScales = () => [512, 573].map((load) => new SimulatedScale({ protocol: 'sma', load }));

test('stays on loopback and announces nothing by default', () => {
  expect(parseOptions([])).toMatchObject({ count: 3, lan: false, announce: false });
});

test.each([
  [['--count', '7'], 'count'],
  [['--protocol', 'sma,modbus'], 'protocol'],
  [['--port', 'http'], 'port'],
])('refuses %j and names the option', (args, name) => {
  expect(() => parseOptions(args)).toThrow(name);
});

test('a command changes only the scale that it names', async () => {
  const scales = createScales();
  await runCommand(scales, '2 load 600');
  expect(scales.map(({ loadCell }) => loadCell.readDisplay().weight)).toEqual([512, 600]);
});

test('"all" addresses every scale', async () => {
  const scales = createScales();
  await runCommand(scales, 'all overload');
  expect(scales.map(({ loadCell }) => loadCell.state.range)).toEqual(['overload', 'overload']);
});

test.each([
  ['3 stop', 'from 1 to 2'],
  ['1 explode', 'Unknown command'],
  ['1 load', 'Expected a weight'],
])('refuses the command "%s"', async (line, message) => {
  await expect(runCommand(createScales(), line)).rejects.toThrow(message);
});
