import { seedVault } from './vault.js';

/** A device that holds the vault and the app, and has then lost its network. */
export const openOffline = async (stage, notes) => {
  const seeded = await seedVault(stage.server, notes);
  const device = await stage.device({ account: await stage.server.signIn(seeded.account.email), path: seeded.path });
  await device.heading('Recent').waitFor();
  await device.installed();
  await device.setOffline(true);
  await device.button('Offline · Your notes are on this device').waitFor();
  return { ...seeded, device };
};

/** Types at the end of a note while offline, and goes back to its vault. */
export const append = async (device, name, text) => {
  await device.button(name).click();
  await device.field('Note text').click();
  await device.page.keyboard.press('Control+End');
  await device.page.keyboard.type(text);
  await device.button('Back').click();
  await device.button('Offline · 1 queued change').waitFor();
};
