import { clientKey, parseNetwork } from './clientKey';

const PROXIES = ['10.0.0.0/8', 'fd00::/8'].map(parseNetwork);

it.each([
  ['a direct caller, whatever it claims', '192.0.2.1', '192.0.2.9', '192.0.2.1'],
  ['a client behind two proxies', '10.0.0.1', '192.0.2.9, 192.0.2.1, 10.0.0.2', '192.0.2.1'],
  ['a client of an IPv6 proxy', 'fd00::1', '192.0.2.1', '192.0.2.1'],
  ['a client of a proxy on a dual-stack socket', '::ffff:10.0.0.1', '192.0.2.1', '192.0.2.1'],
  ['a client given with its port', '10.0.0.1', '192.0.2.1:5123', '192.0.2.1'],
  ['another address of one IPv6 subscriber', '10.0.0.1', '[2001:db8::7]:5123', '2001:db8::1'],
])('sees through to %s', (_name, peer, forwardedFor, client) => {
  expect(clientKey(peer, forwardedFor, PROXIES)).toBe(clientKey(client, '', []));
});

it('tells IPv6 subscribers apart', () => {
  expect(clientKey('2001:db8:0:1::1', '', [])).not.toBe(clientKey('2001:db8:0:2::1', '', []));
});

it('counts a header that makes no sense against the proxy', () => {
  expect(clientKey('10.0.0.1', '192.0.2.9, unknown', PROXIES)).toBe('10.0.0.1');
});
