import { combineSlices } from '@reduxjs/toolkit';

import { sessionSlice } from './sessionSlice';

export const rootReducer = combineSlices(sessionSlice);

export type RootState = ReturnType<typeof rootReducer>;
