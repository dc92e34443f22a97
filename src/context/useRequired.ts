import { useContext, type Context } from 'react';

export function useRequired<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('A context was used outside its provider');
  return value;
}
