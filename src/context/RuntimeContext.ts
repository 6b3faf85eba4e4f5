import { createContext } from 'react';
import type { Runtime } from '../stores/runtime';
import { useRequired } from './required';

export const RuntimeContext = createContext<Runtime | null>(null);

export const useRuntime = (): Runtime => useRequired(RuntimeContext);
