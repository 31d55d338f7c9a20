import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MembershipSummary } from '@sopan/domain/people/types';

import type { SignedInUser } from '../services/auth';

export type Appearance = 'system' | 'light' | 'dark';

export interface SessionState {
  isRestored: boolean;
  user: SignedInUser | null;
  activeMembership: MembershipSummary | null;
  /** True after the server withdrew the active membership, until another one is picked. */
  wasMembershipRemoved: boolean;
  selectedChildId: string | null;
  appearance: Appearance;
}

export type StoredSession = Omit<SessionState, 'isRestored' | 'wasMembershipRemoved'>;

const initialState: SessionState = {
  isRestored: false,
  user: null,
  activeMembership: null,
  wasMembershipRemoved: false,
  selectedChildId: null,
  appearance: 'system',
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    restoreSession: (state, { payload }: PayloadAction<StoredSession | null>) => ({
      ...state,
      ...payload,
      // Without a stored user, only Firebase Auth can tell whether someone is signed in.
      isRestored: Boolean(payload?.user),
    }),
    setUser: (state, { payload: user }: PayloadAction<SignedInUser | null>) => ({
      ...(user?.id === state.user?.id ? state : initialState),
      appearance: state.appearance,
      isRestored: true,
      user,
    }),
    selectMembership: (state, { payload }: PayloadAction<MembershipSummary>) => {
      state.activeMembership = payload;
      state.wasMembershipRemoved = false;
      state.selectedChildId = null;
    },
    dropRemovedMembership: (state) => {
      state.activeMembership = null;
      state.wasMembershipRemoved = true;
    },
    selectChild: (state, { payload }: PayloadAction<string>) => {
      state.selectedChildId = payload;
    },
    setAppearance: (state, { payload }: PayloadAction<Appearance>) => {
      state.appearance = payload;
    },
  },
});

export const {
  restoreSession,
  setUser,
  selectMembership,
  dropRemovedMembership,
  selectChild,
  setAppearance,
} = sessionSlice.actions;
