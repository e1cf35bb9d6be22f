import { createContext, useContext } from 'react';

export const DialogsContext = createContext(null);

/**
 * - `confirm({ title, message, confirmLabel, cancelLabel, destructive })` resolves to a boolean.
 * - `inform({ title, message })` resolves when it is closed.
 * - `menu({ title, actions: [{ label, icon, destructive, onPress }] })` skips falsy actions.
 */
export const useDialogs = () => useContext(DialogsContext);
