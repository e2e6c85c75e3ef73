const { once } = require('node:events');
const { rm } = require('node:fs/promises');

module.exports = async () => {
  const { child, folder } = globalThis.server;
  if (child.kill()) await once(child, 'exit');
  await rm(folder, { force: true, recursive: true });
};
