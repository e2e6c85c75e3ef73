import { isIP } from 'node:net';

import ipaddr from 'ipaddr.js';

export const LOOPBACK = ['127.0.0.0/8', '::1/128'];

/** Whether `text` is an IP address or a range such as 10.0.0.0/8. */
export const isRange = (text) => isIP(text.split('/')[0]) > 0 && (!text.includes('/') || ipaddr.isValidCIDR(text));

/** Gives a test of whether an address lies in one of these addresses and ranges. */
export const withinRanges = (ranges) => {
  const parsed = ranges.map((range) =>
    ipaddr.parseCIDR(range.includes('/') ? range : `${range}/${isIP(range) === 4 ? 32 : 128}`),
  );
  return (text) => {
    if (!isIP(text)) return false;
    const address = ipaddr.process(text);
    return parsed.some((range) => range[0].kind() === address.kind() && address.match(range));
  };
};
