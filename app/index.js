import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import App from './App';

// In the pop-up of a provider sign-in, this page only hands its address to the window that opened it.
if (maybeCompleteAuthSession().type !== 'success') registerRootComponent(App);
