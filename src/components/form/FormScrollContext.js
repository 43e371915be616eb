import { createContext } from 'react';

/** Holds `scrollToView(view)` of the enclosing `FormContainer`, or null outside one. */
export const FormScrollContext = createContext(null);
