import { configureStore, type Store } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';

import { rootReducer, type RootState } from './rootReducer';

export type AppStore = Store<RootState>;

export function createAppStore(): AppStore {
  return configureStore({ reducer: rootReducer });
}

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();
