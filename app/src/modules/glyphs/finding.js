export const finding = {
  meaning: 'creation-outline',
  phrase: 'format-quote-open',
  send: 'arrow-up',
  unlimited: 'infinity',
};
