/** White text reads on each of these, and each shows on both bases. */
const COLORS = ['#C2410C', '#0F766E', '#7C3AED', '#BE185D', '#2563EB', '#4D7C0F'];

/** The colour of a collaborator's avatar and cursor. It follows from their id, so it is the same on every device. */
export const personColor = (id) =>
  COLORS[[...id].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) % COLORS.length];
