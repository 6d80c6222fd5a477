import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Adapters } from '../platform/adapters';
import type { Services } from '../services/createServices';
import type { AppStore, AppStoreState } from '../stores/appStore';

export interface AppDependencies {
  adapters: Adapters;
  services: Services;
  store: AppStore;
}

export const AppContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = use(AppContext);
  if (dependencies === null) {
    throw new Error('AppContext has no provider above this component');
  }
  return dependencies;
}

export function useAdapters(): Adapters {
  return useAppDependencies().adapters;
}

export function useServices(): Services {
  return useAppDependencies().services;
}

export function useAppStore<Slice>(selectSlice: (state: AppStoreState) => Slice): Slice {
  return useStore(useAppDependencies().store, useShallow(selectSlice));
}

export function useToday() {
  return useAppStore(state => state.now.date);
}
