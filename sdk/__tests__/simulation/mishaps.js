const MINUTE_MS = 60_000;

const onPacket = (weight, run) => ({
  weight,
  async run({ network, random }) {
    // A stray request tends to stay on its way for long.
    const packet = random.pick(network.packets.filter(({ isStray }) => !isStray || random.chance(0.15)));
    if (packet) await run(network, packet);
  },
});

const onDevice = (weight, name, run) => ({
  weight,
  async run(world) {
    const device = world.random.pick(world.devices);
    world.log(`${device.name} ${name}`);
    await run(device, world);
  },
});

/** What moves things along when all goes well. */
export const PROGRESS = [
  onPacket(150, (network, packet) => network.deliver(packet)),

  onDevice(6, 'syncs', (device, { random }) => void random.pick(device.replicas).sync()),

  onDevice(8, 'has a timer fire', ({ life: { timers } }, { random }) => {
    const work = random.pick([...timers.due]);
    if (timers.due.delete(work)) work();
  }),

  onDevice(12, 'is nudged', (device, { network, random }) => {
    const socket = random.pick(
      [...network.sockets].filter((each) => each.device === device && each.waiting.length > 0),
    );
    socket?.onmessage?.({ data: JSON.stringify(socket.waiting.shift()) });
  }),

  onDevice(4, 'offers what the server lost', (device, world) => world.recover(device)),
];

export const MISHAPS = [
  onPacket(5, (network, packet) => network.drop(packet)),
  onPacket(3, (network, packet) => network.delay(packet, { repeat: true })),
  onPacket(3, (network, packet) => network.delay(packet, { repeat: false })),
  onPacket(2, (network, packet) => network.garble(packet)),
  onPacket(25, (network, packet) => network.squeeze(packet)),

  onDevice(4, 'changes its connection', (device, { network, random }) => {
    device.isOnline = random.chance(0.65);
    if (device.isOnline) device.replica.sync();
    else network.cut((each) => each.device === device);
  }),

  onDevice(1, 'is killed', (device) => device.kill()),
  onDevice(3, 'will be killed in a write', ({ phone }, { random }) => (phone.fuse = random.below(10))),

  onDevice(2, 'gains or runs out of room', ({ phone }, { random }) => {
    phone.capacity = phone.capacity === Infinity && random.chance(0.5) ? phone.used + random.below(3000) : Infinity;
  }),

  {
    weight: 1,
    run({ server, log }) {
      log('every access token expires');
      server.travel(20 * MINUTE_MS);
    },
  },
];

/** A restart takes far longer than any other step, so only some runs have these. */
export const SERVER_MISHAPS = [
  { weight: 0.3, run: (world) => world.restart({ fromBackup: false }) },
  { weight: 1.5, run: (world) => world.backUp() },
  { weight: 1, run: (world) => world.restart({ fromBackup: true }) },
];
