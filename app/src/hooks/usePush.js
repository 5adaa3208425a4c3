import { createContext, useContext } from 'react';
import { createPushService } from '../services/push';

/** A test wraps the app in this to give it the local PushService. */
export const PushContext = createContext(createPushService());

export const usePush = () => useContext(PushContext);
