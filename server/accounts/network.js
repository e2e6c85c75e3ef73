import { isIP } from 'node:net';

import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_PARTS = 4;

/** What limits count a client by. One IPv6 customer has a whole /64 of addresses. */
export const networkOf = (text) => {
  if (!isIP(text)) return text;
  const address = ipaddr.process(text);
  return address.kind() === 'ipv4' ? address.toString() : address.parts.slice(0, IPV6_NETWORK_PARTS).join(':');
};
