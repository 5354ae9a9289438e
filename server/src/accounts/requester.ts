import ipaddr from 'ipaddr.js';

/** Who the sign-in limits count against: an IPv4 address, or the /64 that one IPv6 subscriber is given. */
export function requesterOf(ip: string): string {
  // Some proxies forward the client's port too, which changes with every connection.
  const host = ip.replace(/^\[(.+)\](:\d+)?$/, '$1').replace(/^([\d.]+):\d+$/, '$1');
  if (!ipaddr.isValid(host)) return 'unknown';
  const address = ipaddr.process(host);
  if (address.kind() === 'ipv4') return address.toString();
  return `${ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString()}/64`;
}
