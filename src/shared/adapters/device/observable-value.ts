import { createEmitter } from '@/shared/emitter';

import type { Unsubscribe } from '../types';

export interface ObservableValue<Value> {
  getValue(): Value;
  /** Notifies the listeners only when `value` differs from the current one. */
  setValue(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  const { emit, subscribe } = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      emit(value);
    },
    subscribe,
  };
}
