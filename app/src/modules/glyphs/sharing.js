export const sharing = {
  calendar: 'calendar-blank-outline',
  expired: 'link-off',
  link: 'link',
  locked: 'lock-outline',
  published: 'earth',
  removePerson: 'account-minus-outline',
  ticked: 'checkbox-marked',
  unticked: 'checkbox-blank-outline',
};
