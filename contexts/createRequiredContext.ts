import { type Context, createContext, use } from 'react';

/** A context without a default value, and the hook that reads it or throws. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  context.displayName = name;

  function useRequiredValue(): Value {
    const value = use(context);
    if (value === null) throw new Error(`${name} has no provider above this component`);
    return value;
  }

  return [context, useRequiredValue];
}
