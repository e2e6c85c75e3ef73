const LOOPBACK = /^(?:localhost|(?:::ffff:)?127(?:\.\d{1,3}){3}|::1|\[::1\])$/i;

/** Whether a host name or an IP address means this machine. */
export const isLoopback = (host = '') => LOOPBACK.test(host);

/** Whether a URL is HTTPS, or plain HTTP that never leaves this machine. */
export const isSafeUrl = (text) => {
  try {
    const { protocol, hostname } = new URL(text);
    return protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));
  } catch {
    return false;
  }
};
