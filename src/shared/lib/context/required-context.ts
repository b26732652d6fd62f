import { createContext, useContext, type Context } from 'react';

/** Returns a context and a hook that throws when no provider is mounted above its caller. */
export function createRequiredContext<Value>(
  contextName: string
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  context.displayName = contextName;

  function useRequiredValue(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`${contextName} has no provider`);
    return value;
  }

  return [context, useRequiredValue];
}
