import { useRef } from 'react';

/** Phones need no help: their modal screens take the focus, and Android's back button closes them. */
export const useDialogFocus = () => useRef(null);
