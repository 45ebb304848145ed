import ipaddr from 'ipaddr.js';
import { isIP, isIPv4 } from 'node:net';

type Address = ipaddr.IPv4 | ipaddr.IPv6;
export type Network = [Address, number];

/** Reads `10.0.0.0/8`, or one address as a network of its own. */
export function parseNetwork(text: string): Network {
  // The library would read a count of proxies, such as `1`, as the address 0.0.0.1.
  if (!isIP(text.replace(/\/\d+$/, ''))) throw new Error('Not an address');
  return ipaddr.parseCIDR(text.includes('/') ? text : `${text}/${isIPv4(text) ? 32 : 128}`);
}

/** Some proxies append the port: `203.0.113.7:5123`, `[2001:db8::7]:5123`. */
function parseHop(text: string) {
  const bare = text.trim().replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
  return ipaddr.isValid(bare) ? ipaddr.process(bare) : undefined;
}

/**
 * Whom a request counts against. Anyone can write X-Forwarded-For, so it is read from the right,
 * and an entry is believed only if a trusted proxy added it.
 */
export function clientKey(peer: string, forwardedFor: string, trustedProxies: Network[]): string {
  const isProxy = (address: Address) =>
    trustedProxies.some(
      (network) => network[0].kind() === address.kind() && address.match(network),
    );

  const hops = forwardedFor.split(',');
  let client = parseHop(peer);
  if (!client) return 'disconnected';
  while (isProxy(client)) {
    const previous = parseHop(hops.pop() ?? '');
    if (!previous) break;
    client = previous;
  }
  // One subscriber holds a whole IPv6 /64.
  return client instanceof ipaddr.IPv6 ? client.parts.slice(0, 4).join(':') : client.toString();
}
