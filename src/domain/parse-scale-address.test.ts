import { parseScaleAddress } from './parse-scale-address';

test.each([
  ['192.0.2.1', '8899', '192.0.2.1'],
  [' 192.0.2.1\u200B ', ' 8899 ', '192.0.2.1'],
  ['192.000.002.010', '08899', '192.0.2.10'],
  ['192,0,2,1', '8899', '192.0.2.1'],
  ['192.0.2.1:8899', '', '192.0.2.1'],
  ['tcp://192.0.2.1:8899/', '8899', '192.0.2.1'],
  ['Scale-1.local', '8899', 'scale-1.local'],
])('reads %j and %j', (hostText, portText, host) => {
  expect(parseScaleAddress(hostText, portText)).toEqual({ ok: true, host, port: 8899 });
});

test.each([
  [' ', '23', 'missingHost'],
  ['192.0.2', '23', 'invalidHost'],
  ['192.0.2.256', '23', 'invalidHost'],
  ['my scale', '23', 'invalidHost'],
  ['fe80::1', '23', 'invalidHost'],
  ['a'.repeat(300), '23', 'invalidHost'],
  ['192.0.2.1', '', 'missingPort'],
  ['192.0.2.1', '0', 'invalidPort'],
  ['192.0.2.1', '65536', 'invalidPort'],
  ['192.0.2.1', '23.5', 'invalidPort'],
  ['192.0.2.1:23', 'x', 'invalidPort'],
  ['192.0.2.1:23', '8899', 'conflictingPorts'],
])('refuses %j and %j with %s', (hostText, portText, error) => {
  expect(parseScaleAddress(hostText, portText)).toMatchObject({ ok: false, error });
});
